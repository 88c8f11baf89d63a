import type { AreaRoutes } from '../types';

export type NoticesParams = {
  NoticeDetail: { noticeId: string };
};

export const noticesRoutes: AreaRoutes = { tabs: [], stack: [] };
