import type { Module } from '@cavalletto/domain/modules/types';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';

/** Props of each sheet that changes one enrolment. `onClose` is also called after a save. */
export interface EnrolmentSheetProps {
  enrolment: Enrolment;
  module: Module;
  studentName: string;
  onClose: () => void;
}
