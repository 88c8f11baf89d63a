import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import type { QueryState } from '../../hooks/common/queryState';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryFallback';
import { useScreenLayout } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';
import type { SkeletonShape } from './Skeleton';

interface QueryViewProps<Data> {
  /** Null data is a record that does not exist. */
  query: QueryState<Data | null>;
  skeleton: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** Keeps showing its previous children while `isFrozen` is true. */
const Freezable = memo(
  function Freezable({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

function NotFound(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isHeaderOverlapped } = useScreenLayout();
  return (
    <View style={isHeaderOverlapped && styles.belowHeader}>
      <EmptyState
        illustration="search"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => navigation.goBack() }}
      />
    </View>
  );
}

/**
 * The body of a Screen: its content once `query` has data, and otherwise the reason why not.
 * A live change can make `query` load again, for example a new room; the content then stays on
 * screen. Pass a `key` when the user selects other data, so that the skeleton appears.
 */
export function QueryView<Data>({
  query: { data, error },
  skeleton,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Freezable isFrozen={data === undefined && !error && isOnline}>
      {data === undefined || data === null ? (
        <ScreenScrollView>
          {data === null ? <NotFound /> : <QueryFallback error={error} skeleton={skeleton} />}
        </ScreenScrollView>
      ) : (
        children(data)
      )}
    </Freezable>
  );
}

const styles = StyleSheet.create({ belowHeader: { paddingTop: radius.header } });
