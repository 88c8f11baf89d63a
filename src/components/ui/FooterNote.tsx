import type { ReactNode } from 'react';
import { AppText } from './AppText';

/** The line above a screen's main action that states its consequence. */
export function FooterNote({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {children}
    </AppText>
  );
}
