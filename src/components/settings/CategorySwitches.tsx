import { NOTICE_CATEGORIES } from '@cavalletto/domain/notices/types';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../contexts/SettingsContext';
import { CategoryTile } from '../notices/CategoryTile';
import { FooterNote } from '../ui/FooterNote';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';

export function CategorySwitches(): ReactNode {
  const { t } = useTranslation();
  const { mutedCategories, changePreferences } = useSettings();
  return (
    <>
      <SectionHeader title={t('settings.categories.title')} />
      <RowGroup>
        {NOTICE_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            title={t(`settings.categories.${category}`)}
            leading={<CategoryTile category={category} />}
            value={!mutedCategories.includes(category)}
            onChange={() =>
              changePreferences({ mutedCategories: xor(mutedCategories, [category]) })
            }
          />
        ))}
      </RowGroup>
      <FooterNote>{t('settings.categories.note')}</FooterNote>
    </>
  );
}
