import { compareText } from '@cavalletto/domain/common/search';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../contexts/ProfileContext';
import { useRecords } from '../../hooks/common/useRecords';
import { useNoticeForm } from '../../hooks/notices/useNoticeForm';
import { EmptyState } from '../ui/EmptyState';
import { SelectField } from '../ui/form/SelectField';
import type { Option } from '../ui/option';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { NoticeComposer } from './NoticeComposer';

function CourseNoticeComposer({ moduleOptions }: { moduleOptions: Option<string>[] }): ReactNode {
  const { t } = useTranslation();
  const onlyOption = moduleOptions.length === 1 ? moduleOptions[0] : undefined;
  const form = useNoticeForm({
    category: 'course',
    audience: 'module',
    audienceValue: onlyOption?.value ?? null,
  });
  return (
    <NoticeComposer form={form}>
      <SelectField
        control={form.control}
        name="audienceValue"
        label={t('common.fields.module')}
        options={moduleOptions}
      />
    </NoticeComposer>
  );
}

export function TeacherComposer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Read once: loading a newly assigned module would unmount the form and lose its draft.
  const [moduleIds] = useState(useProfile().moduleIds);
  const modules = useRecords('modules', moduleIds);
  const moduleOptions = [...(modules.data?.values() ?? [])]
    .filter(({ isArchived }) => !isArchived)
    .sort((first, second) => compareText(first.title, second.title))
    .map(({ id, title }) => ({ value: id, label: title }));

  if (moduleOptions.length > 0) return <CourseNoticeComposer moduleOptions={moduleOptions} />;
  return (
    <Screen title={t('notices.composer.title')} overline={t('notices.title')}>
      <QueryView query={modules} skeleton="rows">
        {() => (
          <ScreenScrollView>
            <EmptyState
              illustration="modules"
              title={t('notices.composer.noModulesTitle')}
              message={t('notices.composer.noModulesMessage')}
              action={{ label: t('common.notFound.action'), onPress: () => navigation.goBack() }}
            />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
