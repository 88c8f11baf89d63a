import type { ReactElement, ReactNode } from 'react';
import { useAcademyExams } from '../../hooks/exams/useManagedExams';
import { ManagedExamList } from './ManagedExamList';

interface AcademyExamListProps {
  period: 'upcoming' | 'past';
  emptyState: ReactElement;
}

export function AcademyExamList({ period, emptyState }: AcademyExamListProps): ReactNode {
  const exams = useAcademyExams(period);
  return <ManagedExamList exams={exams} grouping="month" emptyState={emptyState} />;
}
