import { z } from 'zod';
import { createAccountStore } from '../account/accountStore';

const stateSchema = z.object({ missedWeekStartsByCrewId: z.record(z.string(), z.string()) });

/** The reset after which the owner declined to allow away weeks. A later reset offers them again. */
export const useAwayOfferStore = createAccountStore<z.infer<typeof stateSchema>>(
  { missedWeekStartsByCrewId: {} },
  { key: 'declinedAwayOffers', getSchema: () => stateSchema },
);

export function declineAwayOffer(crewId: string, missedWeekStart: string): void {
  useAwayOfferStore.setState(({ missedWeekStartsByCrewId }) => ({
    missedWeekStartsByCrewId: { ...missedWeekStartsByCrewId, [crewId]: missedWeekStart },
  }));
}
