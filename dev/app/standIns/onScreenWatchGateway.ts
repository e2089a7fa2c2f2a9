import {
  WATCH_PROTOCOL_VERSION,
  watchContextSchema,
  type WatchCommand,
  type WatchContext,
  type WatchSet,
} from '@rackmates/core/models/watch';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { getNow, getServices } from '@rackmates/mobile/src/services/appServices';
import type { WatchEvent, WatchGateway } from '@rackmates/mobile/src/services/device/watchGateway';
import { createEmitter } from '@rackmates/mobile/src/utils/emitter';
import { create } from 'zustand';

/** The watch side of the protocol, with the behaviour of `WorkoutState.swift`. */
interface WatchState {
  context: WatchContext | null;
  pendingCommands: WatchCommand[];
  isReachable: boolean;
}

export const useOnScreenWatch = create<WatchState>(() => ({
  context: null,
  pendingCommands: [],
  isReachable: true,
}));

const events = createEmitter<WatchEvent>();
let latestContext: WatchContext | null = null;

function exchangeWithPhone(): void {
  const context = latestContext;
  const { isReachable, pendingCommands: commands } = useOnScreenWatch.getState();
  if (!isReachable || !context) return;
  const pendingCommands = commands.filter(
    ({ commandId, setId }) =>
      !context.handledCommandIds.includes(commandId) &&
      context.remainingSets.some((set) => set.setId === setId),
  );
  useOnScreenWatch.setState({ context, pendingCommands });
  for (const payload of commands) events.emit({ type: 'command', payload });
}

export function findCurrentWatchSet({
  context,
  pendingCommands,
}: WatchState): WatchSet | undefined {
  return context?.remainingSets.find(
    (set) => !pendingCommands.some(({ setId }) => setId === set.setId),
  );
}

export function getWatchRestEndsAt({ context, pendingCommands }: WatchState): number {
  const command = pendingCommands.at(-1);
  const tickedSet = context?.remainingSets.find(({ setId }) => setId === command?.setId);
  return command && tickedSet
    ? command.completedAt + tickedSet.restSec * SECOND_MS
    : (context?.restEndsAt ?? 0);
}

export function markWatchSetDone(setId: string): void {
  const command: WatchCommand = {
    protocolVersion: WATCH_PROTOCOL_VERSION,
    type: 'markSetDone',
    commandId: getServices().generateId(),
    setId,
    completedAt: getNow(),
  };
  useOnScreenWatch.setState(({ pendingCommands }) => ({
    pendingCommands: [...pendingCommands, command],
  }));
  exchangeWithPhone();
}

export function setWatchReachable(isReachable: boolean): void {
  useOnScreenWatch.setState({ isReachable });
  exchangeWithPhone();
  events.emit({ type: 'statusChange' });
}

export const onScreenWatchGateway: WatchGateway = {
  getStatus: () => Promise.resolve('ready'),
  sendContext(context) {
    latestContext = watchContextSchema.parse(context);
    exchangeWithPhone();
  },
  onEvent: events.subscribe,
};
