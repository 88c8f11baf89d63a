import type { CallableRequest } from '@cavalletto/domain/callables';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mapQuery } from '../../hooks/common/queryState';
import { useProgrammeOptions } from '../../hooks/people/useProgrammeOptions';
import { useYearOptions } from '../../hooks/people/useYearOptions';
import { FieldRow } from '../ui/form/FieldRow';
import { QuerySelectField } from '../ui/form/QuerySelectField';
import { SelectField } from '../ui/form/SelectField';
import { TextField } from '../ui/form/TextField';
import { SectionHeader } from '../ui/SectionHeader';

interface StudentFieldsProps {
  control: Control<CallableRequest<'saveProfile'>>;
  /** Stays an option even when it is archived. */
  storedProgrammeId: string | null | undefined;
}

/** The fields of the profile form that only a student has. */
export function StudentFields({ control, storedProgrammeId }: StudentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const yearOptions = useYearOptions();
  const noProgrammeOption = { value: null, label: t('people.form.noProgramme') };
  const programmeOptions = mapQuery(useProgrammeOptions(storedProgrammeId), (options) =>
    options.length > 0 ? [noProgrammeOption, ...options] : [],
  );
  const addProgrammeAction = {
    label: t('people.cohort.addProgramme'),
    onPress: () => navigation.navigate('ProgrammeForm'),
  };
  return (
    <>
      <SectionHeader title={t('people.form.studies')} />
      <FieldRow>
        <SelectField
          control={control}
          name="year"
          label={t('people.fields.year')}
          options={yearOptions}
        />
        <TextField
          control={control}
          name="studentNumber"
          label={t('people.fields.studentNumber')}
          placeholder={t('people.form.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <QuerySelectField
        control={control}
        name="programmeId"
        label={t('people.fields.programme')}
        hint={t('people.form.programmeHint')}
        options={programmeOptions}
        emptyAction={addProgrammeAction}
      />
    </>
  );
}
