import { getInitials } from '@cavalletto/domain/people/names';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_FRAME_MAX_FONT_SCALE, radius, sizes, spacing } from '../../constants/theme';
import { useProfile } from '../../contexts/ProfileContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { GradientBackground } from './GradientBackground';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Title } from './Title';
import { Touchable } from './Touchable';

const TITLE_PROPS = {
  role: 'heading',
  color: 'onHeader',
  maxFontSizeMultiplier: FIXED_FRAME_MAX_FONT_SCALE,
} as const;

export interface TitleAction {
  label: string;
  onPress: () => void;
}

interface ScreenHeaderProps {
  title: string;
  overline: string;
  titleAction?: TitleAction;
  isTab: boolean;
  isOverlapped: boolean;
  isBelowContent: boolean;
  actions?: ReactNode;
  children?: ReactNode;
}

function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fullName } = useProfile();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.avatar}
    >
      <AppText variant="heading" color="onAccent" allowFontScaling={false}>
        {getInitials(fullName)}
      </AppText>
    </Touchable>
  );
}

export function ScreenHeader({
  title,
  overline,
  titleAction,
  isTab,
  isOverlapped,
  isBelowContent,
  actions,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.header,
        isOverlapped && styles.overlapped,
        isBelowContent && styles.belowContent,
        { paddingTop: Math.max(insets.top + spacing.sm, spacing.xl) },
      ]}
    >
      <GradientBackground />
      <Row>
        {!isTab && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.titles}>
          <Row gap="xs">
            <AppText
              variant="overline"
              color="onHeaderSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
            >
              {overline}
            </AppText>
            {titleAction && <Icon name="chevron-down" size={14} color="onHeaderSecondary" />}
          </Row>
          {isTab ? (
            <AppText {...TITLE_PROPS} variant="display" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </AppText>
          ) : (
            <Title {...TITLE_PROPS} numberOfLines={5}>
              {title}
            </Title>
          )}
          {titleAction && (
            <Touchable
              aria-label={titleAction.label}
              onPress={titleAction.onPress}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <Row gap="sm">
          {actions}
          {isTab && <SettingsButton />}
        </Row>
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    header: {
      zIndex: 1,
      gap: 14,
      paddingHorizontal: spacing.xl,
      paddingBottom: 18,
      overflow: 'hidden',
      borderBottomLeftRadius: radius.header,
      borderBottomRightRadius: radius.header,
    },
    overlapped: { paddingBottom: radius.header + spacing.lg },
    belowContent: { zIndex: 0 },
    titles: { flex: 1 },
    avatar: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  }),
);
