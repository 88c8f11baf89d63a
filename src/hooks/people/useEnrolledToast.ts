import type { CallableOutput } from '@cavalletto/domain/callables';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';

/** Returns the function that reports the result of a batched `enrolStudents`. */
export function useEnrolledToast(): (result: {
  outputs: CallableOutput<'enrolStudents'>[];
}) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return ({ outputs }) => {
    const count = sumBy(outputs, ({ createdCount }) => createdCount);
    showToast(count > 0 ? t('people.enrol.done', { count }) : t('people.enrol.unchanged'));
  };
}
