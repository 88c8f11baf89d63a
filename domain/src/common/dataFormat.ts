/** The format version of the whole database. A database without this record has version 1. */
export interface DataFormat {
  id: 'dataFormat';
  version: number;
}
