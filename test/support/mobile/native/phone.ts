/** What outlives the app's process. The mocks of the native modules in this directory act on it. */
const createPhoneState = () => ({
  /** The user's answer to every permission prompt. */
  isGranted: true,
  storedTextsByKey: new Map<string, string>(),
  secretsByKey: new Map<string, string>(),
  sharedItems: [] as string[],
  /** The photo that Android keeps for an app that it stopped. */
  pendingPick: null as object | null,
  notificationsById: new Map(),
  notificationChannelIds: new Set<string>(),
  allowsExactAlarms: true,
  lastNotificationResponse: null,
  calendars: [
    { id: 'holidays', allowsModifications: false, isPrimary: true },
    { id: 'family', allowsModifications: true },
    { id: 'primary', allowsModifications: true, isPrimary: true },
  ],
  calendarEventsById: new Map(),
  health: { isAvailable: true, hasPrompted: true, isLocked: false, records: [] },
  queuedWatchInfosById: {} as Record<string, unknown>,
  watchContext: null,
});

export const phone = createPhoneState();

/** After `lostResult` the call has taken effect, and after `hang` it has not. Neither ever settles. */
export type Fault = 'failure' | 'hang' | 'lostResult';

const faultsByCallName = new Map<string, { fault: Fault; errorCode: string }>();

export function resetPhone(state = createPhoneState()): void {
  Object.assign(phone, state);
  faultsByCallName.clear();
}

/** Applies to the next call of `callName` only. */
export function injectFault(callName: string, fault: Fault, errorCode = 'IO_EXCEPTION'): void {
  faultsByCallName.set(callName, { fault, errorCode });
}

export const listUnusedFaults = (): string[] => [...faultsByCallName.keys()];

export const createCodedError = (code: string): Error => Object.assign(new Error(code), { code });

export async function runNativeCall<Result>(callName: string, applyEffect: () => Result) {
  const { fault, errorCode } = faultsByCallName.get(callName) ?? {};
  faultsByCallName.delete(callName);
  if (fault === 'failure') throw createCodedError(errorCode);
  if (!fault) return applyEffect();
  if (fault === 'lostResult') applyEffect();
  return new Promise<never>(() => {});
}
