import * as z from 'zod';
import type { CallableContract } from '../common/contract';
import { idSchema, saveRequestShape } from '../common/schemas';
import { moduleFieldsSchema, programmeFieldsSchema, roomFieldsSchema } from './schemas';
import { CATALOGUE_COLLECTIONS } from './types';

const output = z.object({ id: idSchema });

export const moduleCallables = {
  saveModule: { roles: ['staff'], input: moduleFieldsSchema.extend(saveRequestShape), output },
  saveRoom: { roles: ['staff'], input: roomFieldsSchema.extend(saveRequestShape), output },
  saveProgramme: {
    roles: ['staff'],
    input: programmeFieldsSchema.extend(saveRequestShape),
    output,
  },
  setArchived: {
    roles: ['staff'],
    input: z.object({
      collection: z.enum(CATALOGUE_COLLECTIONS),
      id: idSchema,
      isArchived: z.boolean(),
    }),
    output,
  },
} satisfies Record<string, CallableContract>;
