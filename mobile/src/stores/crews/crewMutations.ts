import { crewRoutes, type Crew, type NewCrew } from '@rackmates/core/models/crews';
import { getServices } from '../../services/appServices';
import { createEmitter } from '../../utils/emitter';
import { useBootstrapStore } from '../sync/bootstrapStore';
import { getCrews, useCrewsStore } from './crewsStore';

/** Counts the changes that this device received, so that a response that predates one is detected. */
let changeCount = 0;
let changeCountAtBootstrap = 0;

const invalidations = createEmitter();
export const onCrewsInvalidated = invalidations.subscribe;

export function invalidateCrews(): void {
  changeCount += 1;
  invalidations.emit();
}

export async function fetchCrews(): Promise<void> {
  const { apiClient, credentials } = getServices();
  const token = credentials.getToken();
  const changeCountAtRequest = changeCount;
  const crews = await apiClient.request(crewRoutes.listCrews);
  if (token !== credentials.getToken()) return;
  if (changeCount === changeCountAtRequest) useCrewsStore.setState({ crews });
  else invalidateCrews();
}

export function updateCrews(getNextCrews: (crews: Crew[]) => Crew[]): void {
  changeCount += 1;
  useCrewsStore.setState({ crews: getNextCrews(getCrews()) });
}

export function applyBootstrapCrews(crews: Crew[]): void {
  const mayBeStale = changeCount !== changeCountAtBootstrap;
  if (!mayBeStale || !useBootstrapStore.getState().hasLoaded) useCrewsStore.setState({ crews });
  if (mayBeStale) invalidateCrews();
  changeCountAtBootstrap = changeCount;
}

async function storeCrewResponse(response: Promise<Crew>): Promise<Crew> {
  const { credentials } = getServices();
  const token = credentials.getToken();
  const crew = await response;
  if (token !== credentials.getToken()) return crew;
  updateCrews((crews) =>
    crews.some(({ id }) => id === crew.id)
      ? crews.map((storedCrew) => (storedCrew.id === crew.id ? crew : storedCrew))
      : [...crews, crew],
  );
  return crew;
}

export function createCrew(crewId: string, body: NewCrew): Promise<Crew> {
  const { request } = getServices().apiClient;
  return storeCrewResponse(request(crewRoutes.createCrew, { params: { crewId }, body }));
}

export function joinCrew(code: string): Promise<Crew> {
  const { request } = getServices().apiClient;
  return storeCrewResponse(request(crewRoutes.joinCrew, { body: { code } }));
}

export function renameCrew(crewId: string, name: string): Promise<Crew> {
  const { request } = getServices().apiClient;
  return storeCrewResponse(request(crewRoutes.renameCrew, { params: { crewId }, body: { name } }));
}

export function regenerateCode(crewId: string): Promise<Crew> {
  const { request } = getServices().apiClient;
  return storeCrewResponse(request(crewRoutes.regenerateCode, { params: { crewId } }));
}

export function removeMember(crewId: string, userId: string): Promise<Crew> {
  const { request } = getServices().apiClient;
  return storeCrewResponse(request(crewRoutes.removeMember, { params: { crewId, userId } }));
}

export async function leaveCrew(crewId: string): Promise<void> {
  await getServices().apiClient.request(crewRoutes.leaveCrew, { params: { crewId } });
  updateCrews((crews) => crews.filter(({ id }) => id !== crewId));
}
