import {
  getDefaultAcademicYear,
  splitEnrolmentSelection,
} from '@cavalletto/domain/people/enrolmentRules';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AcademicYearField } from '../../components/people/AcademicYearField';
import { CohortSummary } from '../../components/people/CohortSummary';
import { PromptCard } from '../../components/people/PromptCard';
import { FooterNote } from '../../components/ui/FooterNote';
import { QuerySelectField } from '../../components/ui/form/QuerySelectField';
import { SelectField } from '../../components/ui/form/SelectField';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useNow } from '../../hooks/common/useNow';
import { isRetryable } from '../../hooks/common/useSubmission';
import { useBatchedCallable } from '../../hooks/people/useBatchedCallable';
import { useCohortPreview } from '../../hooks/people/useCohortPreview';
import { useEnrolledToast } from '../../hooks/people/useEnrolledToast';
import { useProgrammeOptions } from '../../hooks/people/useProgrammeOptions';
import { useYearOptions } from '../../hooks/people/useYearOptions';
import type { StackScreenProps } from '../../navigation/types';

interface CohortValues {
  programmeId?: string;
  year: number;
  academicYear?: number;
}

export function EnrolCohortScreen({ navigation }: StackScreenProps<'EnrolCohort'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const showEnrolledToast = useEnrolledToast();
  const programmeOptions = useProgrammeOptions();
  const yearOptions = useYearOptions();
  const { control } = useForm<CohortValues>({
    defaultValues: { year: 1, academicYear: getDefaultAcademicYear(now) ?? undefined },
  });
  const [programmeId, year, academicYear] = useWatch({
    control,
    name: ['programmeId', 'year', 'academicYear'],
  });
  const { data: preview, error, refreshPreview } = useCohortPreview(programmeId, year);
  const submission = useBatchedCallable('enrolStudents', splitEnrolmentSelection);
  const pendingCount = preview?.pendingStudentIds.length ?? 0;

  async function enrolCohort(): Promise<void> {
    if (!preview || !academicYear) return;
    const result = await submission.submit({
      studentIds: preview.pendingStudentIds,
      moduleIds: preview.modules.map(({ module }) => module.id),
      academicYear,
    });
    if (result.ok) showEnrolledToast(result);
    if (result.ok || !isRetryable(result)) await refreshPreview();
  }

  return (
    <Screen
      overline={t('people.enrol.overline')}
      title={t('people.tools.cohort.title')}
      footer={
        <>
          <FooterNote>
            {t(academicYear ? 'people.enrol.note' : 'people.enrol.summerHint')}
          </FooterNote>
          <SubmitButton
            status={submission}
            label={submission.progressText ?? t('people.cohort.submit', { count: pendingCount })}
            isDisabled={pendingCount === 0 || !academicYear}
            onPress={enrolCohort}
          />
        </>
      }
    >
      <ScreenScrollView>
        <QuerySelectField
          control={control}
          name="programmeId"
          label={t('people.fields.programme')}
          options={programmeOptions}
          emptyAction={{
            label: t('people.cohort.addProgramme'),
            onPress: () => navigation.navigate('ProgrammeForm'),
          }}
          onChange={submission.clearFailure}
        />
        <SelectField
          control={control}
          name="year"
          label={t('people.fields.year')}
          options={yearOptions}
          onChange={submission.clearFailure}
        />
        <AcademicYearField control={control} name="academicYear" />
        {!programmeId && (
          <PromptCard
            title={t('people.cohort.promptTitle')}
            message={t('people.cohort.promptMessage')}
          />
        )}
        {programmeId && !preview && <QueryFallback error={error} skeleton="detail" />}
        {programmeId && preview && <CohortSummary programmeId={programmeId} preview={preview} />}
      </ScreenScrollView>
    </Screen>
  );
}
