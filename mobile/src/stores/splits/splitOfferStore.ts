import { createAccountStore } from '../account/accountStore';

/** The workout that was just finished, until its offer to update the split has been shown. */
export const useSplitOfferStore = createAccountStore<{ workoutId: string | null }>({
  workoutId: null,
});
