import { z } from 'zod';
import { idSchema, localDateSchema, revisionSchema, timestampSchema } from './primitives';

export const progressPhotoSchema = z.object({
  /** Also the id of its image, which must be uploaded first. */
  id: idSchema,
  date: localDateSchema,
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type ProgressPhoto = z.infer<typeof progressPhotoSchema>;
