import { useEffect } from 'react';
import { getServices } from '../../services/appServices';
import { createRetryingTask } from '../../services/retryingTask';
import { flushSessionRevocations } from '../../services/sessionRevocation';

/** While signed out, revokes the sessions of earlier sign-outs as soon as the server answers. */
export function useSessionRevocation(): void {
  useEffect(() => {
    const services = getServices();
    const task = createRetryingTask(() => flushSessionRevocations(services));
    const unsubscribe = services.networkMonitor.onNetworkChange((hasNetwork) => {
      if (hasNetwork) void task.runNow();
    });
    task.requestRun();
    return () => {
      unsubscribe();
      task.stopRuns();
    };
  }, []);
}
