import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';

const CALL_TIMEOUT_MS = 10 * SECOND_MS;
/** Until a system screen has opened, touches still reach the app. */
const PRESENTATION_DELAY_MS = 5 * SECOND_MS;

export class DeviceTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`A native call did not settle within ${timeoutMs} ms`);
  }
}

const appTouches = createEmitter();

export function reportAppTouch(): void {
  appTouches.emit();
}

/** For a native call that needs no user. It can still take effect after the timeout. */
export function withTimeout<Result>(
  call: Promise<Result>,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DeviceTimeoutError(timeoutMs)), timeoutMs);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * For a native call that shows a system screen, where the user may stay for any time. The timeout
 * starts at the first touch on the app, which proves that the screen is not open.
 */
export function withPromptTimeout<Result>(
  call: Promise<Result>,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let unsubscribe: Unsubscribe | undefined;
    const timer = setTimeout(() => {
      unsubscribe = appTouches.subscribe(() => {
        unsubscribe?.();
        resolve(withTimeout(call, timeoutMs));
      });
    }, PRESENTATION_DELAY_MS);
    void call.then(resolve, reject).finally(() => {
      clearTimeout(timer);
      unsubscribe?.();
    });
  });
}
