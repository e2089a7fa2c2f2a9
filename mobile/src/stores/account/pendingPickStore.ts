import { z } from 'zod';
import { createAccountStore } from './accountStore';

const createTargetSchema = () =>
  z.object({
    kind: z.enum(['chat', 'picture', 'progressPhoto', 'selfie']),
    /** The id of the message draft, the picture's owner or the card, or the progress photo's date. */
    id: z.string(),
  });
export type PickTarget = z.infer<ReturnType<typeof createTargetSchema>>;

/** Android can stop the app while the photo picker is open, and keeps only the picked file. */
const usePendingPickStore = createAccountStore<{ target: PickTarget | null }>(
  { target: null },
  { key: 'pendingPick', getSchema: () => z.object({ target: createTargetSchema().nullable() }) },
);

/** Stores `target` until `pick` has settled. */
export function trackPick<Result>(target: PickTarget, pick: Promise<Result>): Promise<Result> {
  usePendingPickStore.setState({ target });
  return pick.finally(() => usePendingPickStore.setState({ target: null }));
}

/** Returns, once, the target id of a pick of `kind` that the previous process did not complete. */
export function takeInterruptedPick(kind: PickTarget['kind']): string | undefined {
  const { target } = usePendingPickStore.getState();
  if (target?.kind !== kind) return undefined;
  usePendingPickStore.setState({ target: null });
  return target.id;
}
