import { formatGrade } from '@cavalletto/domain/study-plan/grade';
import type { ReactNode } from 'react';
import { useLocale } from '../../contexts/LocaleContext';
import { Badge } from '../ui/Badge';

/** A pass. A null `grade` is a pass in a module that is not graded. */
export function GradeBadge({ grade }: { grade: number | null }): ReactNode {
  return <Badge tone="success" icon="checkmark" label={formatGrade(grade, useLocale())} />;
}
