import type { SetEntry } from '@rackmates/core/models/workouts';
import { buildPlateLoadInput } from '@rackmates/core/rules/availableLoads';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { changeSet } from '../../../actions/workout/setActions';
import { useLoadContext } from '../../../stores/gyms/gymsStore';
import type { WorkoutEditor } from '../../../stores/workout/editor';
import { defineStyles, radii, spacing } from '../../../theme';
import { RpeOptions } from '../RpeOptions';
import { BARBELL_DRAWING_HEIGHT } from './BarbellDrawing';
import { BarOptions } from './BarPicker';
import { PlateLoadView } from './PlateLoadView';

type PanelType = 'plates' | 'bar' | 'rpe';

interface KeypadPanelProps {
  editor: WorkoutEditor;
  exerciseId: string;
  set: SetEntry;
  type: PanelType;
  onSelectBar: () => void;
}

/** Every type has the same height, so that the keys stay where they are. */
export function KeypadPanel({
  editor,
  exerciseId,
  set,
  type,
  onSelectBar,
}: KeypadPanelProps): ReactElement {
  const styles = useStyles();
  const loadContext = useLoadContext(exerciseId);
  return (
    <View style={[styles.panel, type !== 'plates' && styles.options]}>
      {type === 'plates' && <PlateLoadView {...buildPlateLoadInput(set.weightKg, loadContext)} />}
      {type === 'bar' && <BarOptions exerciseId={exerciseId} onSelect={onSelectBar} />}
      {type === 'rpe' && (
        <RpeOptions value={set.rpe} onChange={(rpe) => changeSet(editor, set.id, { rpe })} />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  panel: {
    justifyContent: 'center',
    minHeight: BARBELL_DRAWING_HEIGHT,
    borderRadius: radii.md,
    backgroundColor: colors.screen,
  },
  options: { padding: spacing.sm },
}));
