import { useEffect } from 'react';
import { getServices } from '../services/appServices';
import { flushSessionRevocations } from '../services/sessionRevocation';

/** While signed out, revokes the sessions of earlier sign-outs now and whenever the network returns. */
export function useSessionRevocation(): void {
  useEffect(() => {
    const services = getServices();
    void flushSessionRevocations(services);
    return services.networkMonitor.onNetworkChange((hasNetwork) => {
      if (hasNetwork) void flushSessionRevocations(services);
    });
  }, []);
}
