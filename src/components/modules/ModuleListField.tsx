import { type ReactNode, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useModuleOptions } from '../../hooks/modules/useCatalogueOptions';
import { FieldFallback } from '../ui/form/FieldFallback';
import type { FieldProps } from '../ui/form/fieldProps';
import { MultiSelectField } from '../ui/form/MultiSelectField';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface ModuleListFieldProps<Values extends FieldValues, Input> extends FieldProps<
  Values,
  Input
> {
  /** A module that cannot be chosen. */
  excludedId?: string;
  /** Replaces the field while there is no module to choose. */
  fallback?: ReactNode;
}

/** Edits an array of module ids. */
export function ModuleListField<Values extends FieldValues, Input>({
  excludedId,
  fallback,
  ...fieldProps
}: ModuleListFieldProps<Values, Input>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedIds: string[] = useWatch(fieldProps);
  // An archived module stays an option after it is deselected, so that a wrong tap can be undone.
  const [initialIds] = useState(selectedIds);
  const { data: allOptions, error } = useModuleOptions(...initialIds);
  if (!allOptions) return <FieldFallback label={fieldProps.label} error={error} />;

  const options = allOptions.filter(({ value }) => value !== excludedId);
  if (options.length === 0) return fallback;

  return (
    <MultiSelectField
      {...fieldProps}
      options={options}
      valueText={
        selectedIds.length > 0
          ? t('modules.moduleCount', { count: selectedIds.length })
          : t('modules.fields.noSelection')
      }
      renderSelectedOption={({ value, label, description }, deselectOption) => (
        <View key={value} style={styles.row}>
          <ListRow
            title={label}
            subtitle={description}
            trailing={
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('modules.fields.remove', { title: label })}
                onPress={deselectOption}
              />
            }
          />
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({ row: { paddingLeft: 14, borderTopWidth: 1, borderTopColor: colors.border } }),
);
