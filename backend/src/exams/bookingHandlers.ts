import { bookExam } from './bookExam';
import { cancelBooking } from './cancelBooking';
import { joinWaitlist } from './joinWaitlist';
import { leaveWaitlist } from './leaveWaitlist';
import { moveBooking } from './moveBooking';

export const bookingHandlers = {
  bookExam,
  cancelBooking,
  joinWaitlist,
  leaveWaitlist,
  moveBooking,
};
