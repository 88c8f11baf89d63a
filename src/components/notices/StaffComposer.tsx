import { AUDIENCE_YEARS } from '@cavalletto/domain/notices/audience';
import { noticeDraftSchema } from '@cavalletto/domain/notices/callables';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNoticeForm } from '../../hooks/notices/useNoticeForm';
import { ModuleField } from '../modules/CatalogueFields';
import { SegmentedField } from '../ui/form/SegmentedField';
import { SelectField } from '../ui/form/SelectField';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { CategoryChips } from './CategoryChips';
import { NoticeComposer } from './NoticeComposer';

export function StaffComposer(): ReactNode {
  const { t } = useTranslation();
  const form = useNoticeForm({ category: 'office', audience: 'all', audienceValue: null });
  const { control, setValue } = form;
  const [audience, category] = useWatch({ control, name: ['audience', 'category'] });
  return (
    <NoticeComposer form={form}>
      <SegmentedField
        control={control}
        name="audience"
        options={noticeDraftSchema.shape.audience.options.map((value) => ({
          value,
          label: t(`notices.audiences.${value}`),
        }))}
        onChange={(value) => setValue('audienceValue', null, { shouldValidate: value === 'all' })}
      />
      {audience === 'year' && (
        <SelectField
          control={control}
          name="audienceValue"
          label={t('notices.composer.year')}
          options={AUDIENCE_YEARS.map((year) => ({
            value: year,
            label: t('common.year', { year }),
          }))}
        />
      )}
      {audience === 'module' && <ModuleField control={control} name="audienceValue" />}
      <SectionHeader title={t('notices.composer.category')} />
      <Row isWrapping gap="sm" style={styles.categories}>
        <CategoryChips value={category} onChange={(value) => setValue('category', value)} />
      </Row>
    </NoticeComposer>
  );
}

const styles = StyleSheet.create({ categories: { rowGap: spacing.sm } });
