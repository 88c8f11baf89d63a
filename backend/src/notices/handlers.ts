import { countNoticeRecipients } from './countNoticeRecipients';
import { sendNotice } from './sendNotice';
import { withdrawNotice } from './withdrawNotice';

export const noticeHandlers = { countNoticeRecipients, sendNotice, withdrawNotice };
