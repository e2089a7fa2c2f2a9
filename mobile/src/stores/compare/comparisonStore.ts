import { mainLiftSchema } from '@rackmates/core/models/exercises';
import { idSchema } from '@rackmates/core/models/primitives';
import { z } from 'zod';
import { createAccountStore } from '../account/accountStore';

const selectionSchema = z.object({ mateId: idSchema.nullable(), lift: mainLiftSchema.nullable() });

/** The latest choice on Compare, which the profile previews. */
export const useComparisonStore = createAccountStore<z.infer<typeof selectionSchema>>(
  { mateId: null, lift: null },
  { key: 'comparison', schema: selectionSchema },
);
