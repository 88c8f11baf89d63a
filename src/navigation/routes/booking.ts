import { BookingConfirmationScreen } from '../../screens/exams/BookingConfirmationScreen';
import { BookingScreen } from '../../screens/exams/BookingScreen';
import { ExamSessionScreen } from '../../screens/exams/ExamSessionScreen';
import { StudentExamsScreen } from '../../screens/exams/StudentExamsScreen';
import type { AreaRoutes } from '../types';

export type BookingParams = {
  ExamSession: { sessionId: string };
  Booking: { bookingId: string };
  BookingConfirmation: { bookingId: string };
};

export const bookingRoutes: AreaRoutes = {
  tabs: [{ name: 'Exams', roles: ['student'], component: StudentExamsScreen }],
  stack: [
    { name: 'ExamSession', roles: ['student'], component: ExamSessionScreen },
    { name: 'Booking', roles: ['student'], component: BookingScreen },
    {
      name: 'BookingConfirmation',
      roles: ['student'],
      component: BookingConfirmationScreen,
      options: { animation: 'fade' },
    },
  ],
};
