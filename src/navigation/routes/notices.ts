import { AUTHOR_ROLES } from '@cavalletto/domain/notices/callables';
import { ROLES } from '@cavalletto/domain/people/types';
import { NoticeComposerScreen } from '../../screens/notices/NoticeComposerScreen';
import { NoticeDetailScreen } from '../../screens/notices/NoticeDetailScreen';
import { NoticesScreen } from '../../screens/notices/NoticesScreen';
import type { AreaRoutes } from '../types';

export type NoticesParams = {
  NoticeDetail: { noticeId: string };
  NoticeComposer: undefined;
};

export const noticesRoutes: AreaRoutes = {
  tabs: [{ name: 'Notices', roles: ROLES, component: NoticesScreen }],
  stack: [
    { name: 'NoticeDetail', roles: ROLES, component: NoticeDetailScreen },
    { name: 'NoticeComposer', roles: AUTHOR_ROLES, component: NoticeComposerScreen },
  ],
};
