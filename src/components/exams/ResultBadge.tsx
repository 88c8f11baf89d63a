import type { ExamResult } from '@cavalletto/domain/exams/outcome';
import type { ReactNode } from 'react';
import { useLocale } from '../../contexts/LocaleContext';
import { formatResult } from '../../services/exams/formatResult';
import { Badge } from '../ui/Badge';

const OUTCOME_TONES = { passed: 'success', failed: 'danger', absent: 'warning' } as const;

export function ResultBadge({ result }: { result: ExamResult }): ReactNode {
  return <Badge tone={OUTCOME_TONES[result.outcome]} label={formatResult(result, useLocale())} />;
}
