import { crewProgrammeRoutes } from '@rackmates/core/models/crewProgrammes';
import type { ReactElement } from 'react';
import { SplitPreview } from '../components/splits/sharing/SplitPreview';
import { QueryState, Screen, ScreenHeader } from '../components/ui';
import { useApiQuery } from '../hooks/sync/useApiQuery';
import type { ScreenProps } from '../navigation/routes/screenParams';

export function CrewProgrammeSplitScreen({
  params,
}: ScreenProps<'CrewProgrammeSplit'>): ReactElement {
  const query = useApiQuery(crewProgrammeRoutes.getProgrammeSplit, { params }, { isStored: false });
  return (
    <Screen header={<ScreenHeader title={query.data?.name ?? 'Split'} subtitle="Crew programme" />}>
      <QueryState query={query}>{(snapshot) => <SplitPreview snapshot={snapshot} />}</QueryState>
    </Screen>
  );
}
