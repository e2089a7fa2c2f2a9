import { MAX_RACK_LIFTERS, type RackEquipment } from '@rackmates/core/models/rackSharing';
import { computeRackLoading } from '@rackmates/core/rules/rack/rackLoading';
import type { QueuedLifter } from '@rackmates/core/rules/rack/rackQueue';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { skipTurn } from '../../stores/rack/rackCommands';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { defineStyles, radii, spacing } from '../../theme';
import { formatPlateChange } from '../../utils/rackText';
import { Card, Column, IconButton, Row } from '../ui';
import { RACK_DRAWING_HEIGHT, RackLoadingView } from './RackLoadingView';
import { RackText } from './RackText';
import { RackTurnHeader } from './RackTurnHeader';
import { useRack, type Rack } from './useRack';

const BASE_HEIGHT = 140;
/** A shorter screen needs the drawings' room for its set rows. */
const MIN_SCREEN_HEIGHT_FOR_DRAWINGS = 700;

/** A longer plate change is set smaller, so that none of it is cut off. */
function getInstructionProps({ length }: string) {
  if (length <= 28) return { variant: 'bodyBold', numberOfLines: 2 } as const;
  return length <= 56
    ? ({ variant: 'captionBold', numberOfLines: 2 } as const)
    : ({ variant: 'smallBold', numberOfLines: 3 } as const);
}

interface RackTurnProps {
  rack: Rack;
  lifter: QueuedLifter;
  equipment: RackEquipment;
  hasDrawing: boolean;
}

function RackTurn({ rack, lifter, equipment, hasDrawing }: RackTurnProps): ReactElement {
  const styles = useStyles();
  const { workout, lifters, queue, getName } = rack;
  const { unit } = equipment;
  const roundWeightsKg = queue.map(({ nextSet }) => nextSet.weightKg);
  const loading = lifter.nextSet.usesBar && computeRackLoading(lifters, roundWeightsKg, equipment);
  const instruction = loading
    ? formatPlateChange(loading.currentLoad.platesPerSide, loading.nextLoad.platesPerSide)
    : 'No bar to load';
  return (
    <>
      <RackTurnHeader rack={rack} lifter={lifter} />
      {loading ? (
        <RackLoadingView
          {...loading}
          lifterName={getName(lifter)}
          unit={unit}
          hasDrawing={hasDrawing}
        />
      ) : (
        <RackText variant="caption" color="textSecondary" align="center">
          This round: {queue.map(getName).join(', then ')}
        </RackText>
      )}
      <Row gap="xs">
        <Column fill justify="center" style={styles.instruction}>
          <RackText {...getInstructionProps(instruction)} align="center">
            {instruction}
          </RackText>
        </Column>
        {rack.isMember && queue.length > 1 && (
          <IconButton
            icon="skip-next"
            label={`Skip ${lifter.workoutId === workout.id ? 'your' : `${getName(lifter)}'s`} turn`}
            color="textSecondary"
            onPress={() => skipTurn(workout.id, lifter.workoutId)}
          />
        )}
      </Row>
    </>
  );
}

function RackMessage({ isFull }: { isFull: boolean }): ReactElement {
  return (
    <Column fill justify="center" align="center" gap="xs">
      <RackText variant="heading">{isFull ? 'This rack is full' : 'Nobody is up'}</RackText>
      <RackText variant="caption" color="textSecondary" align="center" numberOfLines={3}>
        {isFull
          ? `It takes ${MAX_RACK_LIFTERS} lifters. Log your sets as usual, and you'll work in when someone leaves.`
          : 'Turns carry on when someone adds or ticks a set.'}
      </RackText>
    </Column>
  );
}

/** Its height depends only on the screen's, so nothing that happens at the rack moves a set row. */
export function RackPanel({ editor }: { editor: WorkoutEditor }): ReactElement {
  const styles = useStyles();
  const rack = useRack(editor);
  const { equipment } = rack;
  const isFull = !rack.isMember && rack.members.length >= MAX_RACK_LIFTERS;
  const lifter = isFull ? undefined : rack.queue[0];
  const borderColor = useMemberColor(lifter?.userId ?? null);
  const hasDrawing = useWindowDimensions().height >= MIN_SCREEN_HEIGHT_FOR_DRAWINGS;
  const height = BASE_HEIGHT + (hasDrawing ? RACK_DRAWING_HEIGHT : 0);
  return (
    <Card role="region" aria-label="Rack" style={[styles.panel, { height, borderColor }]}>
      {lifter && equipment ? (
        <RackTurn rack={rack} lifter={lifter} equipment={equipment} hasDrawing={hasDrawing} />
      ) : (
        <RackMessage isFull={isFull} />
      )}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  panel: {
    justifyContent: 'space-between',
    gap: 0,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.md,
    overflow: 'hidden',
  },
  instruction: {
    minHeight: 46,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));
