export const MAX_NAME_LENGTH = 200;
export const MAX_REASON_LENGTH = 500;
export const MAX_NOTICE_BODY_LENGTH = 5000;
export const MAX_SEAT_COUNT = 1000;
export const MAX_SERIES_LESSON_COUNT = 60;
export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_COURSE_YEAR = 5;

/** Firestore refuses a query with more than 30 disjunctions, such as values of an `in` filter. */
export const MAX_QUERY_DISJUNCTION_COUNT = 30;
