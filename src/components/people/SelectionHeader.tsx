import type { Profile } from '@cavalletto/domain/people/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useSelectAll } from '../../hooks/people/useSelectAll';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChipBar } from '../ui/ChipBar';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { CohortChips, type FilterProps } from './PeopleFilterBar';

interface SelectionHeaderProps extends FilterProps {
  selectedCount: number;
  /** Receives every student that matches `filter`. */
  onSelectAll: (students: Profile[]) => void;
  onClear: () => void;
}

/** The filters, the count and the bulk controls above a list of selectable students. */
export function SelectionHeader({
  filter,
  onChange,
  selectedCount,
  onSelectAll,
  onClear,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const submission = useSelectAll();

  async function selectAll(): Promise<void> {
    const result = await submission.submit(filter);
    if (result.ok) onSelectAll(result.profiles);
  }

  return (
    <>
      <ChipBar>
        <CohortChips filter={filter} onChange={onChange} />
      </ChipBar>
      <SectionHeader title={t('people.selection.count', { count: selectedCount })}>
        <Row gap="sm">
          {selectedCount > 0 && (
            <Button
              isCompact
              variant="text"
              label={t('people.selection.clear')}
              onPress={onClear}
            />
          )}
          <Button
            isCompact
            variant="text"
            label={t('people.selection.selectAll')}
            isLoading={submission.isSubmitting}
            isDisabled={!isOnline}
            onPress={selectAll}
          />
        </Row>
      </SectionHeader>
      {submission.failure && <Banner tone="danger" message={submission.failure.message} />}
    </>
  );
}
