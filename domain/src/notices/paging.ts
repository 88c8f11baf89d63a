import { orderBy } from 'es-toolkit';
import type { Notice } from './types';

export const NOTICE_PAGE_SIZE = 20;

/** The last page reads one extra notice, which shows whether another page exists. */
export const LAST_PAGE_LIMIT = NOTICE_PAGE_SIZE + 1;

/** A position in the feed's order: `createdAt` descending, then `id` descending. */
export type NoticeCursor = Pick<Notice, 'createdAt' | 'id'>;

/**
 * Each page but the last ends at a cursor instead of a limit. A new or withdrawn notice therefore
 * changes only its own page, and moves no other notice across a page boundary.
 */
export interface PageRange {
  /** Exclusive. Null for the first page. */
  startCursor: NoticeCursor | null;
  /** Inclusive. Null for the last page, which is limited to LAST_PAGE_LIMIT notices. */
  endCursor: NoticeCursor | null;
}

export function listPageRanges(cursors: NoticeCursor[]): PageRange[] {
  return [null, ...cursors].map((startCursor, index) => ({
    startCursor,
    endCursor: cursors[index] ?? null,
  }));
}

/**
 * Merges the results of several queries of `range` into one page. The last page is cut at the
 * queries' own limit: below it, one query can be missing notices that precede those of another.
 */
export function mergePage(notices: Notice[], range: PageRange): Notice[] {
  const sortedNotices = orderBy(notices, ['createdAt', 'id'], ['desc', 'desc']);
  return range.endCursor ? sortedNotices : sortedNotices.slice(0, LAST_PAGE_LIMIT);
}

/** Returns the notices to show, and the cursor of the next page or null at the end of the feed. */
export function joinPages<Item extends Notice>(
  pages: Item[][],
): { notices: Item[]; nextCursor: NoticeCursor | null } {
  const hasNextPage = pages.at(-1)?.length === LAST_PAGE_LIMIT;
  const notices = hasNextPage ? pages.flat().slice(0, -1) : pages.flat();
  const lastNotice = notices.at(-1);
  if (!hasNextPage || !lastNotice) return { notices, nextCursor: null };
  return { notices, nextCursor: { createdAt: lastNotice.createdAt, id: lastNotice.id } };
}
