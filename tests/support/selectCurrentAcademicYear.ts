import { formatAcademicYear } from '@cavalletto/domain/common/formatDate';
import { getAcademicYear } from '@cavalletto/domain/common/time';
import { selectOption } from './interactions';

/** The field has no default in July and August, so a test that can run then must choose. */
export function selectCurrentAcademicYear() {
  return selectOption('Academic year', formatAcademicYear(getAcademicYear(Date.now())));
}
