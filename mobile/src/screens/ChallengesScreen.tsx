import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClosedChallenges } from '../components/challenges/ClosedChallenges';
import { OpenChallenges } from '../components/challenges/OpenChallenges';
import { CrewRequiredState } from '../components/crews/CrewRequiredState';
import { Button, ChipGroup, Screen, ScreenHeader } from '../components/ui';
import { openScreen } from '../navigation/routes/navigation';
import { useCrews } from '../stores/crews/crewsStore';
import { useIsOffline } from '../stores/sync/connectionStore';
import { spacing } from '../theme';

const SECTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'finished', label: 'Finished' },
] as const;

export function ChallengesScreen(): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('active');
  const hasCrew = useCrews().length > 0;
  const isOffline = useIsOffline();
  const header = (
    <ScreenHeader title="Challenges" subtitle={isOffline && 'Offline'} backButton="none">
      {hasCrew && (
        <Button label="Create" size="pill" onPress={() => openScreen('CreateChallenge')} />
      )}
    </ScreenHeader>
  );
  if (!hasCrew)
    return (
      <Screen header={header}>
        <CrewRequiredState feature="challenges" />
      </Screen>
    );
  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.sections}>
        <ChipGroup
          label="Challenges to show"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'active' ? <OpenChallenges /> : <ClosedChallenges />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
