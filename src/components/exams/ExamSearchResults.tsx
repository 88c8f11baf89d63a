import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import { matchesSearch, normalizeText } from '@cavalletto/domain/common/search';
import type { Module } from '@cavalletto/domain/modules/types';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mapQuery } from '../../hooks/common/queryState';
import { useDebouncedValue } from '../../hooks/common/useDebouncedValue';
import { useLiveQuery } from '../../hooks/common/useLiveQuery';
import { useModuleExams } from '../../hooks/exams/useManagedExams';
import { queryCatalogue } from '../../services/modules/catalogueQueries';
import { Banner } from '../ui/Banner';
import { NoSearchResults } from '../ui/NoSearchResults';
import { ManagedExamList } from './ManagedExamList';

const SEARCH_DELAY_MS = 250;
/** The modules of one search fit in one query for each period. */
const MAX_MODULE_COUNT = MAX_QUERY_DISJUNCTION_COUNT;

/** A module whose code is `searchText` comes first, so that every module can be reached. */
function findModuleIds(modules: Module[], searchText: string): string[] {
  const [codeMatches, otherMatches] = partition(
    modules.filter(({ title, code }) => matchesSearch(`${title} ${code}`, searchText)),
    ({ code }) => normalizeText(code) === normalizeText(searchText),
  );
  return [...codeMatches, ...otherMatches].map(({ id }) => id);
}

interface ExamSearchResultsProps {
  searchText: string;
  onClear: () => void;
}

/** Searches the modules and then reads their exams, so it also finds exams on no loaded page. */
export function ExamSearchResults({ searchText, onClear }: ExamSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const debouncedText = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const matchingIds = mapQuery(useLiveQuery(queryCatalogue('modules')), (modules) =>
    findModuleIds(modules, debouncedText),
  );
  const exams = useModuleExams(
    mapQuery(matchingIds, (ids) => ids.slice(0, MAX_MODULE_COUNT)),
    'never',
  );
  const matchCount = matchingIds.data?.length ?? 0;
  return (
    <ManagedExamList
      exams={exams}
      searchText={searchText}
      grouping="stage"
      header={
        matchCount > MAX_MODULE_COUNT && (
          <Banner
            tone="primary"
            message={t('examManagement.manyMatches', { matchCount, limit: MAX_MODULE_COUNT })}
          />
        )
      }
      emptyState={<NoSearchResults onClear={onClear} />}
    />
  );
}
