import type { Profile } from '@cavalletto/domain/people/types';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FIXED_FRAME_MAX_FONT_SCALE,
  radius,
  spacing,
  type Tone,
  tones,
} from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DeactivateSheet } from './DeactivateSheet';
import { PromoteSheet } from './PromoteSheet';

interface SelectionActionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  isDisabled: boolean;
  onPress: () => void;
}

function SelectionAction({
  label,
  icon,
  tone,
  isDisabled,
  onPress,
}: SelectionActionProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[isDisabled ? 'neutral' : tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <AppText
        variant="badge"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface SelectionBarProps {
  students: Profile[];
  /** Called after the students were moved up or deactivated. */
  onDone: () => void;
}

export function SelectionBar({ students, onDone }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'promote' | 'deactivate' | null>(null);
  const isDisabled = students.length === 0;
  const sheetProps = { onDone, onClose: () => setOpenSheet(null) };
  return (
    <View role="toolbar" style={styles.bar}>
      <SelectionAction
        label={t('people.enrol.action')}
        icon="library-outline"
        tone="primary"
        isDisabled={isDisabled}
        onPress={() =>
          navigation.navigate('EnrolStudents', { studentIds: students.map(({ id }) => id) })
        }
      />
      <SelectionAction
        label={t('people.promote.action')}
        icon="trending-up"
        tone="primary"
        isDisabled={isDisabled}
        onPress={() => setOpenSheet('promote')}
      />
      <SelectionAction
        label={t('people.deactivate.action')}
        icon="person-remove-outline"
        tone="danger"
        isDisabled={isDisabled}
        onPress={() => setOpenSheet('deactivate')}
      />
      {openSheet === 'promote' && <PromoteSheet students={students} {...sheetProps} />}
      {openSheet === 'deactivate' && (
        <DeactivateSheet profiles={students} role="student" {...sheetProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
