export const CATALOGUE_COLLECTIONS = ['modules', 'rooms', 'programmes'] as const;

export const ROOM_KINDS = ['classroom', 'workshop'] as const;

export const MODULE_COLOR_COUNT = 8;

export type CatalogueCollection = (typeof CATALOGUE_COLLECTIONS)[number];

export type RoomKind = (typeof ROOM_KINDS)[number];

export interface Module {
  id: string;
  code: string;
  title: string;
  year: number;
  hours: number;
  credits: number;
  prerequisiteIds: string[];
  teacherId: string;
  /** Teachers, other than `teacherId`, who have a lesson of this module. */
  substituteTeacherIds: string[];
  /** False for a pass/fail module (idoneità). */
  isGraded: boolean;
  isArchived: boolean;
  /** Index into the theme's module colours, below MODULE_COLOR_COUNT. */
  colorIndex: number;
  updatedAt: number;
}

export interface Room {
  id: string;
  name: string;
  kind: RoomKind;
  capacity: number;
  isArchived: boolean;
  updatedAt: number;
}

export interface Programme {
  id: string;
  name: string;
  requiredCredits: number;
  moduleIds: string[];
  isArchived: boolean;
  updatedAt: number;
}
