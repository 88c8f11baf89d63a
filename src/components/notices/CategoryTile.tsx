import type { NoticeCategory } from '@cavalletto/domain/notices/types';
import type { ReactNode } from 'react';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/Tile';

const CATEGORY_TILES: Record<NoticeCategory, { icon: IconName; colorIndex: number }> = {
  timetable: { icon: 'swap-horizontal', colorIndex: 3 },
  office: { icon: 'business', colorIndex: 2 },
  deadline: { icon: 'hourglass', colorIndex: 0 },
  event: { icon: 'sparkles', colorIndex: 4 },
  course: { icon: 'color-palette', colorIndex: 1 },
};

export function CategoryTile({ category }: { category: NoticeCategory }): ReactNode {
  return <IconTile {...CATEGORY_TILES[category]} />;
}
