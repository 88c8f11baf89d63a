import { useOpenExamOffers } from '../../hooks/exams/useExamOffers';

/** Keeps the plan and the exams in the offline cache, also before their tabs are opened. */
export function StudentDataSync(): null {
  useOpenExamOffers();
  return null;
}
