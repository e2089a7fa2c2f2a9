import type { Split } from '@rackmates/core/models/splits';
import {
  applyStartingWeights,
  listStartingWeights,
  type StartingWeight,
} from '@rackmates/core/rules/progression/startingWeights';
import { findDay, listWeekIds } from '@rackmates/core/rules/splitRotation';
import { useState, type ReactElement } from 'react';
import { updateSplit } from '../actions/splits/splitActions';
import { listMissingTrainingMaxes, resumeSplitDayStart } from '../actions/splits/startSplitDay';
import { DraftErrorContext, useDraftErrors } from '../components/splits/draftErrors';
import { MissingSplitScreen } from '../components/splits/MissingSplitScreen';
import { WeightField } from '../components/splits/NumberField';
import {
  Button,
  Column,
  EmptyState,
  FormSection,
  Screen,
  ScreenHeader,
  Text,
} from '../components/ui';
import { useNextPosition } from '../hooks/splits/useNextPosition';
import { goBack } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { getNow } from '../services/appServices';
import { useProgressionContext } from '../stores/splits/progression';
import { useSplit } from '../stores/splits/splitsStore';

const TITLE = 'Your weights';

const SECTIONS = [
  {
    kind: 'trainingMax',
    title: 'Training maxes',
    message:
      'Your sets are percentages of these. Choose a weight that you could lift five times today.',
  },
  {
    kind: 'item',
    title: 'Starting weights',
    message: 'For the first session of each. After that, the weight follows what you lift.',
  },
] as const;

function SplitWeights({
  split,
  params,
}: ScreenProps<'SplitWeights'> & { split: Split }): ReactElement {
  const context = useProgressionContext();
  const next = useNextPosition(split);
  const [hasError, changeErrorCount] = useDraftErrors();
  const [missingIds, setMissingIds] = useState<string[]>([]);
  const day = findDay(split, params.dayId ?? null);
  const weekId = listWeekIds(split).find((id) => id === params.weekId) ?? next?.weekId ?? null;
  const cycle = next?.cycle ?? 1;
  // On the way to a workout, only what it cannot start without is asked for.
  const weights = listStartingWeights(context, split, { weekId, cycle }).filter(
    ({ kind }) => !day || kind === 'trainingMax',
  );

  const saveWeights = (changedWeights: StartingWeight[]): void =>
    updateSplit(split.id, (stored) => applyStartingWeights(stored, changedWeights, getNow()));

  async function acceptWeights(): Promise<void> {
    const proposals = weights.filter(
      ({ kind, isProposal }) => kind === 'trainingMax' && isProposal,
    );
    const position = day && { dayId: day.id, weekId, cycle };
    const ids = (position ? listMissingTrainingMaxes(split, position) : []).filter(
      (exerciseId) => !proposals.some(({ id }) => id === exerciseId),
    );
    setMissingIds(ids);
    if (ids.length > 0) return;
    if (proposals.length > 0) saveWeights(proposals);
    goBack();
    if (position) await resumeSplitDayStart(split.id, position);
  }

  const renderField = (weight: StartingWeight): ReactElement => (
    <WeightField
      key={weight.id}
      label={[context.getExercise(weight.exerciseId).name, weight.dayName]
        .filter(Boolean)
        .join(', ')}
      hint={weight.isProposal ? 'Suggested from your history' : undefined}
      error={
        weight.weightKg === null && missingIds.includes(weight.id)
          ? "Today's sets need this one."
          : undefined
      }
      min={weight.kind === 'trainingMax' ? 1 : 0}
      value={weight.weightKg}
      onChange={(weightKg) => saveWeights([{ ...weight, weightKg }])}
      onClear={() => saveWeights([{ ...weight, weightKg: null }])}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle={split.name} />}
      footer={
        <Button
          label={day ? `Start ${day.name}` : 'Done'}
          disabled={hasError}
          onPress={acceptWeights}
        />
      }
    >
      <DraftErrorContext value={changeErrorCount}>
        {SECTIONS.filter(({ kind }) => weights.some((weight) => weight.kind === kind)).map(
          ({ kind, title, message }) => (
            <FormSection key={kind} title={title}>
              <Text variant="caption" color="textSecondary">
                {message}
              </Text>
              <Column gap="lg">
                {weights.filter((weight) => weight.kind === kind).map(renderField)}
              </Column>
            </FormSection>
          ),
        )}
      </DraftErrorContext>
      {weights.length === 0 && (
        <EmptyState
          icon="fitness-center"
          title="Nothing to set"
          message="Every weight now follows what you lift. Change one in a workout and the next starts from there."
        />
      )}
    </Screen>
  );
}

export function SplitWeightsScreen({ params }: ScreenProps<'SplitWeights'>): ReactElement {
  const split = useSplit(params.splitId);
  return split ? (
    <SplitWeights split={split} params={params} />
  ) : (
    <MissingSplitScreen title={TITLE} />
  );
}
