import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModuleStudent, ModuleStudents } from '../../hooks/modules/useModuleStudents';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconText } from '../ui/IconText';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { MARK_PASSED_ICON, ModuleStudentRow } from './ModuleStudentRow';

interface ModuleStudentListProps {
  students: ModuleStudents;
  header: ReactNode;
  onMarkPassed: (student: ModuleStudent) => void;
}

export function ModuleStudentList({
  students: { inProgress, passed, loadEarlierPasses },
  header,
  onMarkPassed,
}: ModuleStudentListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenList
      isGrouped
      header={header}
      sections={[
        {
          key: 'inProgress',
          header: (
            <SectionHeader title={t('modules.detail.inProgress', { count: inProgress.length })}>
              <IconText icon={MARK_PASSED_ICON}>{t('modules.detail.markPassed')}</IconText>
            </SectionHeader>
          ),
          items: inProgress,
        },
        {
          key: 'passed',
          header: (
            <SectionHeader
              title={t('modules.detail.passed')}
              caption={t('modules.detail.latestFirst')}
            />
          ),
          items: passed,
        },
      ]}
      getItemKey={({ student }) => student.id}
      renderItem={(item) => <ModuleStudentRow {...item} onMarkPassed={() => onMarkPassed(item)} />}
      footer={
        loadEarlierPasses ? (
          <Button
            variant="text"
            label={t('modules.detail.showEarlier')}
            onPress={loadEarlierPasses}
          />
        ) : undefined
      }
      emptyState={
        <EmptyState
          illustration="people"
          title={t('modules.detail.emptyTitle')}
          message={t('modules.detail.emptyMessage')}
        />
      }
    />
  );
}
