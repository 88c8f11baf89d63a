export type DeliveryChannel = 'push' | 'email';

/** Progress of one notice on one channel. Only the server reads and writes it. */
export interface NoticeDelivery {
  /** `noticeId_channel`. */
  id: string;
  /** Recipients are processed in id order. Null until the first page is complete. */
  lastRecipientId: string | null;
  isComplete: boolean;
  /** Until this time one invocation owns the delivery, and a repeated event must not send. */
  leaseExpiresAt: number;
}
