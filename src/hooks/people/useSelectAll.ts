import { matchesPeopleFilter, type PeopleFilter } from '@cavalletto/domain/people/filter';
import type { Profile } from '@cavalletto/domain/people/types';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { fetchPeople } from '../../services/people/peopleQueries';
import { type Submission, useSubmission } from '../common/useSubmission';

const MAX_SELECTION_COUNT = 2000;

/** Reads every profile that matches a filter, also those beyond the loaded pages. */
export function useSelectAll(): Submission<PeopleFilter, { profiles: Profile[] }> {
  const { t } = useTranslation();
  const { firestore } = useServices().backend;
  return useSubmission<PeopleFilter, { profiles: Profile[] }>(async (filter) => {
    const candidates = await fetchPeople(firestore, filter, MAX_SELECTION_COUNT + 1);
    if (candidates.length > MAX_SELECTION_COUNT) {
      const message = t('people.selection.tooMany', { limit: MAX_SELECTION_COUNT });
      return { ok: false, code: 'too_many', message };
    }
    return {
      ok: true,
      profiles: candidates.filter((profile) => matchesPeopleFilter(profile, filter)),
    };
  });
}
