import type { ModuleProgress } from '@cavalletto/domain/study-plan/enrolment';
import { getCredits } from '@cavalletto/domain/study-plan/summary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { createStylesHook, useModuleColor } from '../../contexts/ThemeContext';

interface CreditBarProps {
  passes: ModuleProgress[];
  missingCredits: number;
}

function PassSegment({ pass }: { pass: ModuleProgress }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useModuleColor(pass.module.colorIndex);
  return <View style={[styles.segment, { flexGrow: getCredits(pass), backgroundColor }]} />;
}

/** A progress bar with one segment for each pass, in its module's colour and sized by its credits. */
export function CreditBar({ passes, missingCredits }: CreditBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {passes.map((pass) => (
        <PassSegment key={pass.module.id} pass={pass} />
      ))}
      <View style={{ flexGrow: missingCredits }} />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    track: {
      height: 12,
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceMuted,
    },
    segment: { borderRightWidth: 1, borderRightColor: colors.surface },
  }),
);
