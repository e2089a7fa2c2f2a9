import { bootstrapRoutes, type Bootstrap } from '@rackmates/core/models/bootstrap';
import { z } from 'zod';
import { getServices } from '../../services/appServices';
import { coalesceRuns } from '../../utils/coalesceRuns';
import { createEmitter } from '../../utils/emitter';
import { createAccountStore } from '../account/accountStore';

/** Until `hasLoaded`, an empty store means "not downloaded yet" rather than "none". */
export const useBootstrapStore = createAccountStore(
  { hasLoaded: false },
  { key: 'bootstrap', getSchema: () => z.object({ hasLoaded: z.boolean() }) },
);

/** Not persisted, so that each start of the app begins with the loading state. */
export const useBootstrapFailureStore = createAccountStore({ hasFailed: false });

const requests = createEmitter();
export const onBootstrapRequest = requests.subscribe;

const bootstraps = createEmitter<Bootstrap>();
export const onBootstrap = bootstraps.subscribe;

/** Downloads the device's working set and hands it to every feature. */
export const refreshBootstrap = coalesceRuns(async () => {
  const { apiClient, credentials } = getServices();
  const token = credentials.getToken();
  if (!token) return;
  requests.emit();
  const bootstrap = await apiClient
    .callRoute(bootstrapRoutes.getBootstrap)
    .catch((error: unknown) => {
      if (token === credentials.getToken()) useBootstrapFailureStore.setState({ hasFailed: true });
      throw error;
    });
  if (token !== credentials.getToken()) return;
  bootstraps.emit(bootstrap);
  useBootstrapStore.setState({ hasLoaded: true });
});
