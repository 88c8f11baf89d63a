import { deactivateProfiles } from './deactivateProfiles';
import { enrolStudents } from './enrolStudents';
import { previewCohort } from './previewCohort';
import { promoteStudents } from './promoteStudents';
import { reactivateProfile } from './reactivateProfile';
import { recordPass } from './recordPass';
import { removeEnrolment } from './removeEnrolment';
import { saveProfile } from './saveProfile';
import { setAttendancePeriod } from './setAttendancePeriod';
import { undoPass } from './undoPass';

export const peopleHandlers = {
  deactivateProfiles,
  enrolStudents,
  previewCohort,
  promoteStudents,
  reactivateProfile,
  recordPass,
  removeEnrolment,
  saveProfile,
  setAttendancePeriod,
  undoPass,
};
