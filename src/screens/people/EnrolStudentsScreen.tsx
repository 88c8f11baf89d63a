import { enrolmentSelectionSchema } from '@cavalletto/domain/people/callables';
import {
  getDefaultAcademicYear,
  splitEnrolmentSelection,
} from '@cavalletto/domain/people/enrolmentRules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AcademicYearField } from '../../components/people/AcademicYearField';
import {
  ModuleSelectionField,
  StudentSelectionField,
} from '../../components/people/EnrolmentFields';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { useNow } from '../../hooks/common/useNow';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { useBatchedCallable } from '../../hooks/people/useBatchedCallable';
import { useEnrolledToast } from '../../hooks/people/useEnrolledToast';
import type { StackScreenProps } from '../../navigation/types';

export function EnrolStudentsScreen({ route }: StackScreenProps<'EnrolStudents'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { studentIds = [], moduleIds = [] } = route.params ?? {};
  const submission = useBatchedCallable('enrolStudents', splitEnrolmentSelection);
  const form = useSubmitForm({
    schema: enrolmentSelectionSchema,
    defaultValues: {
      studentIds,
      moduleIds,
      academicYear: getDefaultAcademicYear(now) ?? undefined,
    },
    submission,
    onSaved: useEnrolledToast(),
  });
  return (
    <FormScreen
      form={form}
      overline={t('people.enrol.overline')}
      title={t('people.enrol.title')}
      submitLabel={submission.progressText ?? t('people.enrol.action')}
      footerNote={t('people.enrol.note')}
    >
      <AcademicYearField control={form.control} name="academicYear" />
      <StudentSelectionField control={form.control} />
      <ModuleSelectionField control={form.control} />
    </FormScreen>
  );
}
