import { mainLiftSchema } from '@rackmates/core/models/exercises';
import { idSchema } from '@rackmates/core/models/primitives';
import { z } from 'zod';
import { createAccountStore } from '../account/accountStore';

const createSelectionSchema = () =>
  z.object({ mateId: idSchema.nullable(), lift: mainLiftSchema.nullable() });

/** The latest choice on Compare, which the profile previews. */
export const useComparisonStore = createAccountStore<
  z.infer<ReturnType<typeof createSelectionSchema>>
>({ mateId: null, lift: null }, { key: 'comparison', getSchema: createSelectionSchema });
