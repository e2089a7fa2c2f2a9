import type { ReactElement } from 'react';
import { confirmLeaveCrew } from '../actions/crews/crewDialogs';
import { CrewDetailsSection } from '../components/crews/CrewDetailsSection';
import { InviteCard } from '../components/crews/InviteCard';
import { InviteQrCode } from '../components/crews/InviteQrCode';
import { MemberList } from '../components/crews/MemberList';
import { ReportCrewRow } from '../components/crews/ReportCrewRow';
import { UnavailableScreen } from '../components/crews/UnavailableScreen';
import { ListRow, ListSection, Screen, ScreenHeader } from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useCrew } from '../stores/crews/crewsStore';

export function CrewSettingsScreen({ params }: ScreenProps<'CrewSettings'>): ReactElement {
  const crew = useCrew(params.crewId);
  if (!crew) return <UnavailableScreen feature="crew" />;
  return (
    <Screen header={<ScreenHeader title="Crew settings" subtitle={crew.name} />}>
      <InviteCard crew={crew}>
        <InviteQrCode crew={crew} />
      </InviteCard>
      <CrewDetailsSection crew={crew} />

      <MemberList crew={crew} />
      <ListSection>
        <ReportCrewRow crew={crew} />
        <ListRow
          icon="logout"
          title="Leave crew"
          isDestructive
          trailing={null}
          onPress={() => confirmLeaveCrew(crew)}
        />
      </ListSection>
    </Screen>
  );
}
