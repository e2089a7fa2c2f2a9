import {
  crewRoutes,
  type Crew,
  type CrewChanges,
  type NewCrew,
} from '@rackmates/core/models/crews';
import { getServices } from '../../services/appServices';
import { crewsQuery } from './crewsStore';

function storeCrewResponse(response: Promise<Crew>): Promise<Crew> {
  return crewsQuery.applyMutation(response, ({ crews }, crew) => ({
    crews: crews.some(({ id }) => id === crew.id)
      ? crews.map((storedCrew) => (storedCrew.id === crew.id ? crew : storedCrew))
      : [...crews, crew],
  }));
}

export function createCrew(crewId: string, body: NewCrew): Promise<Crew> {
  const { callRoute } = getServices().apiClient;
  return storeCrewResponse(callRoute(crewRoutes.createCrew, { params: { crewId }, body }));
}

export function joinCrew(code: string): Promise<Crew> {
  const { callRoute } = getServices().apiClient;
  return storeCrewResponse(callRoute(crewRoutes.joinCrew, { body: { code } }));
}

export function updateCrew(crewId: string, body: CrewChanges): Promise<Crew> {
  const { callRoute } = getServices().apiClient;
  return storeCrewResponse(callRoute(crewRoutes.updateCrew, { params: { crewId }, body }));
}

export function setCrewPicture(crewId: string, mediaId: string | null): Promise<Crew> {
  const { callRoute } = getServices().apiClient;
  return storeCrewResponse(
    callRoute(crewRoutes.setCrewPicture, { params: { crewId }, body: { mediaId } }),
  );
}

export function regenerateCode(crewId: string): Promise<Crew> {
  const { callRoute } = getServices().apiClient;
  return storeCrewResponse(callRoute(crewRoutes.regenerateCode, { params: { crewId } }));
}

export function removeMember(crewId: string, userId: string): Promise<Crew> {
  const { callRoute } = getServices().apiClient;
  return storeCrewResponse(callRoute(crewRoutes.removeMember, { params: { crewId, userId } }));
}

export async function leaveCrew(crewId: string): Promise<void> {
  await crewsQuery.applyMutation(
    getServices().apiClient.callRoute(crewRoutes.leaveCrew, { params: { crewId } }),
    ({ crews }) => ({ crews: crews.filter(({ id }) => id !== crewId) }),
  );
}
