import type { HistoryContext } from '../../services/history/historyWriter';
import { getSession } from '../account/accountSession';

/** A function of `services/history/reads/`. */
export type HistoryRead<Input extends unknown[], Result> = (
  context: HistoryContext,
  ...input: Input
) => Promise<Result>;

/** Reads the user's own history, unsynced changes included, without a connection. */
export function readHistory<Input extends unknown[], Result>(
  read: HistoryRead<Input, Result>,
  ...input: NoInfer<Input>
): Promise<Result> {
  return getSession().history.replica.runRead((context) => read(context, ...input));
}
