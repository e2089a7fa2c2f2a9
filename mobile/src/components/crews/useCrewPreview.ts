import { crewRoutes, type CrewPreview } from '@rackmates/core/models/crews';
import { ApiError } from '@rackmates/core/models/errors';
import { CREW_CODE_LENGTH, isInviteToken } from '@rackmates/core/rules/crewCodes';
import { useQuery } from '@tanstack/react-query';
import { getServices } from '../../services/appServices';
import { getSession } from '../../stores/account/accountSession';

interface CrewPreviewState {
  preview: CrewPreview | undefined;
  notFoundError: ApiError | undefined;
}

/** Requests a complete code or token once, because each failure counts against the wrong-code limit. */
export function useCrewPreview(inviteKey: string): CrewPreviewState {
  const { data: preview, error } = useQuery<CrewPreview>(
    {
      queryKey: [crewRoutes.previewCrew.path, inviteKey],
      queryFn: () =>
        getServices().apiClient.callRoute(crewRoutes.previewCrew, { body: { code: inviteKey } }),
      enabled: ({ state }) =>
        state.status !== 'error' &&
        (inviteKey.length === CREW_CODE_LENGTH || isInviteToken(inviteKey)),
      placeholderData: (previous) => (previous?.code === inviteKey ? previous : undefined),
      retry: false,
      staleTime: 'static',
      gcTime: 0,
    },
    getSession().queryClient,
  );
  const isNotFound = error instanceof ApiError && error.code === 'crew_code_not_found';
  return { preview, notFoundError: isNotFound ? error : undefined };
}
