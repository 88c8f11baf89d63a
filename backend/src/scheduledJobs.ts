import { closeAbandonedWindows } from './attendance/closeAbandonedWindows';
import { settleWaitlists } from './exams/settleWaitlists';
import { sendDeadlineNotices } from './notices/sendDeadlineNotices';

/** The periodic functions, by deployed name. */
export const scheduledJobs = {
  closeAbandonedWindows: { schedule: 'every 5 minutes', handler: closeAbandonedWindows },
  sendDeadlineNotices: { schedule: 'every 15 minutes', handler: sendDeadlineNotices },
  settleWaitlists: { schedule: 'every 5 minutes', handler: settleWaitlists },
};
