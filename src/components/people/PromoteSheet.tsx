import { MAX_COURSE_YEAR } from '@cavalletto/domain/common/limits';
import { MAX_BATCH_PROFILE_COUNT } from '@cavalletto/domain/people/callables';
import type { Profile } from '@cavalletto/domain/people/types';
import { chunk, compact, sumBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { useBatchedCallable } from '../../hooks/people/useBatchedCallable';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';

interface PromoteSheetProps {
  /** As they were when selected. A retry sends the same years, so nobody moves up twice. */
  students: Profile[];
  onDone: () => void;
  onClose: () => void;
}

export function PromoteSheet({ students, onDone, onClose }: PromoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const years = uniq(compact(students.map(({ year }) => year))).sort();
  const submission = useBatchedCallable('promoteStudents', (profiles: Profile[]) => {
    const promotions = profiles.flatMap(({ id, year }) => (year ? { id, expectedYear: year } : []));
    return chunk(promotions, MAX_BATCH_PROFILE_COUNT).map((batch) => ({ students: batch }));
  });

  async function promoteStudents(): Promise<void> {
    const result = await submission.submit(students);
    if (!result.ok) return;
    const count = sumBy(result.outputs, ({ promotedCount }) => promotedCount);
    showToast(t('people.promote.done', { count }));
    onDone();
  }

  return (
    <ConfirmationSheet
      title={t('people.promote.title', { count: students.length })}
      message={t('people.promote.message')}
      confirmLabel={submission.progressText ?? t('people.promote.confirm')}
      isDestructive={false}
      status={submission}
      onConfirm={promoteStudents}
      onClose={onClose}
    >
      <View>
        {years.map((year) => (
          <ListRow
            key={year}
            title={
              year < MAX_COURSE_YEAR
                ? t('people.promote.transition', { year, nextYear: year + 1 })
                : t('people.promote.lastYear', { year })
            }
            subtitle={t('people.studentCount', {
              count: students.filter((student) => student.year === year).length,
            })}
            leading={
              <IconTile
                icon={year < MAX_COURSE_YEAR ? 'trending-up' : 'remove'}
                colorIndex={year}
              />
            }
          />
        ))}
      </View>
    </ConfirmationSheet>
  );
}
