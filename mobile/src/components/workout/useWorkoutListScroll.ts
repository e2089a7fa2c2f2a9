import { findSet } from '@rackmates/core/rules/workoutProgress';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type RefCallback,
  type RefObject,
} from 'react';
import { AccessibilityInfo, type HostInstance, type ScrollView } from 'react-native';
import type { WorkoutEditor } from '../../stores/workout/editor';

type ScrollViewElement = ComponentRef<typeof ScrollView>;
/** The mounted block cards and set rows, by id. */
type ScrollTargets = Map<string, HostInstance>;

/** The number of sets that fit below a block's header on a small screen. */
const VISIBLE_SET_COUNT = 6;

export const ScrollTargetsContext = createContext<ScrollTargets | null>(null);

export function useScrollTargetRef(id: string): RefCallback<HostInstance> {
  const scrollTargets = use(ScrollTargetsContext);
  return (element) => {
    if (element) scrollTargets?.set(id, element);
    else scrollTargets?.delete(id);
  };
}

/** Returns the id of the current block, or of a later row when the current set would be out of view. */
export function findInitialScrollTarget(editor: WorkoutEditor): string | undefined {
  const { currentSetId, workout } = editor.getState();
  const location = currentSetId === null ? undefined : findSet(workout, currentSetId);
  if (!location) return undefined;
  const { block, set } = location;
  const topSet = block.sets[block.sets.indexOf(set) - VISIBLE_SET_COUNT];
  return topSet?.id ?? (block === workout.blocks[0] ? undefined : block.id);
}

function scrollToTop(scrollView: ScrollViewElement, target: HostInstance): void {
  const y = target.getBoundingClientRect().top - scrollView.getBoundingClientRect().top;
  scrollView.scrollTo({ y, animated: false });
}

async function scrollAboveKeypad(
  scrollView: ScrollViewElement,
  row: HostInstance,
  keypadHeight: number,
): Promise<void> {
  const rowBounds = row.getBoundingClientRect();
  const { top, bottom } = scrollView.getBoundingClientRect();
  const distance = Math.min(rowBounds.top - top, rowBounds.bottom - (bottom - keypadHeight));
  if (distance <= 0) return;
  const y = scrollView.scrollTop + distance;
  scrollView.scrollTo({ y, animated: !(await AccessibilityInfo.isReduceMotionEnabled()) });
}

/** Opens a resumed workout at its current set, and keeps the edited row above the keypad. */
export function useWorkoutListScroll(editor: WorkoutEditor): {
  scrollViewRef: RefObject<ScrollViewElement | null>;
  scrollTargets: ScrollTargets;
} {
  const scrollViewRef = useRef<ScrollViewElement>(null);
  const [scrollTargets] = useState<ScrollTargets>(() => new Map());
  useLayoutEffect(() => {
    const targetId = findInitialScrollTarget(editor);
    const target = targetId && scrollTargets.get(targetId);
    if (target && scrollViewRef.current) scrollToTop(scrollViewRef.current, target);
  }, [editor, scrollTargets]);
  useEffect(
    () =>
      editor.subscribe(({ sheet, keypadHeight }, previous) => {
        if (sheet?.type !== 'keypad') return;
        if (sheet === previous.sheet && keypadHeight === previous.keypadHeight) return;
        // The footer has to grow to the keypad's height before the list can scroll that far.
        requestAnimationFrame(() => {
          const row = scrollTargets.get(sheet.setId);
          if (row && scrollViewRef.current)
            void scrollAboveKeypad(scrollViewRef.current, row, keypadHeight);
        });
      }),
    [editor, scrollTargets],
  );
  return { scrollViewRef, scrollTargets };
}
