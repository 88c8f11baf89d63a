import { NOTICE_CATEGORIES, type NoticeCategory } from '@cavalletto/domain/notices/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/ChipBar';

interface CategoryChipsProps {
  value: NoticeCategory | null;
  onChange: (category: NoticeCategory) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  return NOTICE_CATEGORIES.map((category) => (
    <Chip
      key={category}
      label={t(`notices.categories.${category}`)}
      isSelected={category === value}
      onPress={() => onChange(category)}
    />
  ));
}
