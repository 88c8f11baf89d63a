import type { ImportKind } from '@cavalletto/domain/imports/columns';
import { countRowsNeedingDefault } from '@cavalletto/domain/imports/defaults';
import {
  type ImportDefaults,
  importDefaultsSchema,
  type ImportFile,
} from '@cavalletto/domain/imports/types';
import { getDefaultAcademicYear } from '@cavalletto/domain/people/enrolmentRules';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useLocale } from '../../contexts/LocaleContext';
import { createResolver } from '../../hooks/common/createResolver';
import { useNow } from '../../hooks/common/useNow';
import { TeacherField } from '../modules/CatalogueFields';
import { AcademicYearField } from '../people/AcademicYearField';
import { Card } from '../ui/Card';
import { SegmentedField } from '../ui/form/SegmentedField';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SubmitButton } from '../ui/SubmitButton';
import { FileHeading } from './FileHeading';
import { StepCard } from './StepCard';

const SCHEMAS: Record<ImportKind, z.ZodType<ImportDefaults, ImportDefaults>> = {
  people: importDefaultsSchema.pick({ role: true }).required(),
  modules: importDefaultsSchema.pick({ teacherId: true }).required(),
  enrolments: importDefaultsSchema.pick({ academicYear: true }).required(),
};

interface DefaultFieldProps {
  kind: ImportKind;
  control: Control<ImportDefaults>;
}

function DefaultField({ kind, control }: DefaultFieldProps): ReactNode {
  const { t } = useTranslation();
  if (kind === 'modules') return <TeacherField control={control} name="teacherId" />;
  if (kind === 'enrolments') return <AcademicYearField control={control} name="academicYear" />;
  const roles = ['student', 'teacher'] as const;
  const options = roles.map((value) => ({ value, label: t(`common.roles.${value}`) }));
  return <SegmentedField control={control} name="role" options={options} />;
}

interface ImportDefaultsFormProps {
  file: ImportFile;
  onSubmit: (defaults: ImportDefaults) => void;
  onDiscard: () => void;
}

/** Asks for the role, teacher or academic year that some rows of `file` lack. */
export function ImportDefaultsForm({
  file,
  onSubmit,
  onDiscard,
}: ImportDefaultsFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<ImportDefaults>({
    defaultValues: { role: 'student', academicYear: getDefaultAcademicYear(useNow()) ?? undefined },
    resolver: createResolver(SCHEMAS[file.kind], useLocale()),
  });
  usePreventRemove(true, onDiscard);

  return (
    <Screen
      title={t('imports.defaults.title')}
      overline={t(`imports.importKind.${file.kind}`)}
      isHeaderOverlapped
      footer={
        <SubmitButton
          status={{ isSubmitting: false, failure: null }}
          label={t('imports.defaults.submit')}
          onPress={handleSubmit((defaults) => onSubmit(defaults))}
        />
      }
    >
      <ScreenScrollView>
        <Card>
          <FileHeading file={file} />
        </Card>
        <StepCard
          illustration="imports"
          title={t(`imports.defaults.${file.kind}`, { count: countRowsNeedingDefault(file) })}
          message={t(`imports.defaults.hints.${file.kind}`)}
        >
          <DefaultField kind={file.kind} control={control} />
        </StepCard>
      </ScreenScrollView>
    </Screen>
  );
}
