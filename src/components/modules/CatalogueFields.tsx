import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useModuleOptions,
  useRoomOptions,
  useTeacherOptions,
} from '../../hooks/modules/useCatalogueOptions';
import { QuerySelectField } from '../ui/form/QuerySelectField';
import type { SelectFieldProps } from '../ui/form/SelectField';

type CatalogueFieldProps<Values extends FieldValues, Input> = Omit<
  SelectFieldProps<Values, Input, string>,
  'label' | 'options' | 'emptyAction'
>;

export function ModuleField<Values extends FieldValues, Input>(
  props: CatalogueFieldProps<Values, Input>,
): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = useModuleOptions(useWatch(props));
  const emptyAction = {
    label: t('common.fields.addModule'),
    onPress: () => navigation.navigate('ModuleForm'),
  };
  return (
    <QuerySelectField
      {...props}
      label={t('common.fields.module')}
      options={options}
      emptyAction={emptyAction}
    />
  );
}

export function RoomField<Values extends FieldValues, Input>(
  props: CatalogueFieldProps<Values, Input>,
): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = useRoomOptions(useWatch(props));
  const emptyAction = {
    label: t('common.fields.addRoom'),
    onPress: () => navigation.navigate('RoomForm'),
  };
  return (
    <QuerySelectField
      {...props}
      label={t('common.fields.room')}
      options={options}
      emptyAction={emptyAction}
    />
  );
}

export function TeacherField<Values extends FieldValues, Input>(
  props: CatalogueFieldProps<Values, Input>,
): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = useTeacherOptions(useWatch(props));
  const emptyAction = {
    label: t('common.fields.addTeacher'),
    onPress: () => navigation.navigate('PersonForm', { role: 'teacher' }),
  };
  return (
    <QuerySelectField
      {...props}
      label={t('common.fields.teacher')}
      options={options}
      emptyAction={emptyAction}
    />
  );
}
