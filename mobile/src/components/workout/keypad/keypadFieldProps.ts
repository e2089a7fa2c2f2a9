import type { Exercise } from '@rackmates/core/models/exercises';
import type { WorkoutEditor } from '../../../stores/workout/editor';
import type { KeypadTarget } from './useKeypadInput';

/** `bar` shows the choice of bars in place of the plates. */
export type PanelState = 'closed' | 'open' | 'bar';

/** The props of the parts that depend on the edited field. */
export interface KeypadFieldProps {
  editor: WorkoutEditor;
  target: KeypadTarget;
  exercise: Exercise;
  typedText: string | null;
  hasPlates: boolean;
  panelState: PanelState;
  onChangePanelState: (state: PanelState) => void;
}
