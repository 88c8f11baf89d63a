import type { EnrolmentSelection } from '@cavalletto/domain/people/callables';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useLiveQuery } from '../../hooks/common/useLiveQuery';
import { useRecords } from '../../hooks/common/useRecords';
import { useModuleOptions } from '../../hooks/modules/useCatalogueOptions';
import { queryStudentEnrolments } from '../../services/study-plan/queries';
import { FieldButton } from '../ui/form/FieldButton';
import { FieldFallback } from '../ui/form/FieldFallback';
import { FieldFrame } from '../ui/form/FieldFrame';
import { MultiSelectField } from '../ui/form/MultiSelectField';
import { ListRow } from '../ui/ListRow';
import { StatusIcon } from '../ui/StatusIcon';
import { ModuleSummaryRow } from './ModuleSummaryRow';
import { PersonRow } from './PersonRow';
import { StudentPickerSheet } from './StudentPickerSheet';

const MAX_LISTED_STUDENT_COUNT = 3;

interface EnrolmentFieldProps {
  control: Control<EnrolmentSelection>;
}

export function StudentSelectionField({ control }: EnrolmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'studentIds' });
  const moduleIds = useWatch({ control, name: 'moduleIds' });
  const [isOpen, setIsOpen] = useState(false);
  const count = field.value.length;
  const omittedCount = count - MAX_LISTED_STUDENT_COUNT;
  const students = useRecords('profiles', field.value.slice(0, MAX_LISTED_STUDENT_COUNT), 'never');
  return (
    <FieldFrame errorMessage={fieldState.error?.message} isFocused={isOpen}>
      <FieldButton
        label={t('people.filters.student')}
        valueText={count > 0 ? t('people.studentCount', { count }) : undefined}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <View style={count > 0 && styles.rows}>
        {[...(students.data?.values() ?? [])].map((student) => (
          <PersonRow key={student.id} profile={student} />
        ))}
        {omittedCount > 0 && (
          <ListRow
            title={t('people.enrol.moreStudents', { count: omittedCount })}
            leading={<StatusIcon icon="ellipsis-horizontal" tone="neutral" size={40} />}
          />
        )}
      </View>
      {isOpen && (
        <StudentPickerSheet
          selectedIds={field.value}
          moduleIds={moduleIds}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

/** For a single student, the picker omits the modules that they are already enrolled in. */
export function ModuleSelectionField({ control }: EnrolmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'moduleIds' });
  const [firstStudentId, secondStudentId] = useWatch({ control, name: 'studentIds' });
  const count = field.value.length;
  const modules = useRecords('modules', field.value, 'never');
  const enrolments = useLiveQuery(
    firstStudentId && !secondStudentId ? queryStudentEnrolments(firstStudentId) : undefined,
  );
  const { data: allOptions, error } = useModuleOptions();
  if (!allOptions) return <FieldFallback label={t('people.enrol.modules')} error={error} />;

  const options = allOptions.filter(
    ({ value }) =>
      field.value.includes(value) || !enrolments.data?.some(({ moduleId }) => moduleId === value),
  );
  if (options.length === 0) {
    return (
      <FieldFrame errorMessage={fieldState.error?.message} hint={t('people.enrol.noModules')}>
        <FieldButton
          label={t('people.enrol.modules')}
          valueText={t('people.enrol.addModule')}
          icon="add-circle-outline"
          onPress={() => navigation.navigate('ModuleForm')}
        />
      </FieldFrame>
    );
  }
  return (
    <MultiSelectField
      control={control}
      name="moduleIds"
      label={t('people.enrol.modules')}
      options={options}
      valueText={count > 0 ? t('modules.moduleCount', { count }) : undefined}
      renderSelectedOption={({ value }) => {
        const module = modules.data?.get(value);
        return (
          module && (
            <View key={value} style={styles.rows}>
              <ModuleSummaryRow module={module} />
            </View>
          )
        );
      }}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    rows: { marginHorizontal: 14, borderTopWidth: 1, borderTopColor: colors.border },
  }),
);
