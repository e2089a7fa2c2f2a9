import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { renderWithProviders } from '../../../../../test/support/mobile/renderWithProviders';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { getActiveWorkout } from '../../../stores/workout/activeWorkout';
import { deleteWorkout, saveWorkout } from '../../../stores/workout/workoutsStore';
import { ActiveWorkoutEditor } from '../ActiveWorkoutEditor';

let mockWakeLockCount = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual<typeof import('react')>('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => void (mockWakeLockCount -= 1);
    }, []),
}));

type HostElement = typeof screen.container;

const AREA_ROLES = ['checkbox', 'group', 'region', 'timer', 'button', 'heading'];
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const tickSet = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));

function getAreaName(element: HostElement | null): string {
  if (!element) return 'screen';
  const { role, 'aria-label': label, accessibilityLabel } = element.props;
  return AREA_ROLES.includes(role)
    ? (label ?? accessibilityLabel ?? role)
    : getAreaName(element.parent);
}

/** A host element gets a new props object exactly when the component that owns it renders again. */
async function listRenderedAreas(performAction: () => Promise<void>): Promise<string[]> {
  const elements = screen.container.queryAll(() => true);
  const previousProps = elements.map((element) => element.props);
  await performAction();
  const renderedElements = elements.filter(
    (element, index) => element.props !== previousProps[index],
  );
  return [...new Set(renderedElements.map(getAreaName))];
}

async function renderWorkout(): Promise<void> {
  await openTestAccount();
  const sets = Array(3).fill({ done: false });
  const blocks = [buildBlock('bench-press', sets), buildBlock('squat', sets)];
  const workout = buildWorkout({ status: 'active', startedAt: TEST_START_TIME, blocks });
  saveWorkout(workout);
  await renderWithProviders(<ActiveWorkoutEditor initialWorkout={workout} />);
  await advanceTime(1000);
}

async function renderRestingWorkout(): Promise<void> {
  await renderWorkout();
  await tickSet('Bench Press set 1 done');
}

test('a tick re-renders the frames and checkboxes of its own row and the next, and no stepper', async () => {
  await renderRestingWorkout();
  expect(await listRenderedAreas(() => tickSet('Bench Press set 2 done'))).toEqual([
    'screen',
    'Bench Press set 2',
    'Bench Press set 2 done',
    'Bench Press set 3',
    'Bench Press set 3 done',
  ]);
  expect(screen.getByText(/960 kg/)).toBeOnTheScreen();
});

test('a second of rest re-renders only the progress bar and the countdown', async () => {
  await renderRestingWorkout();
  expect(await listRenderedAreas(() => advanceTime(1000))).toEqual(['Rest timer', 'timer']);
  expect(screen.getByRole('timer')).toHaveTextContent('1:29');
});

test('the rest bar that a tick reveals is out of reach of the second tap of a double tap', async () => {
  await renderWorkout();
  const findBlocker = () =>
    screen.queryByTestId('double-tap-blocker', { includeHiddenElements: true });
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Squat set 3 done' }), {
    nativeEvent: { pageX: 350, pageY: 780 },
    currentTarget: {
      getBoundingClientRect: () => ({ left: 330, top: 760, right: 374, bottom: 804 }),
    },
  });
  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  expect(findBlocker()).toHaveStyle({ left: 330, top: 760, width: 44, height: 44 });
  await advanceTime(300);
  expect(findBlocker()).toBeNull();
});

test('with VoiceOver, a tick box is a view, which can announce its state, of the same size', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);
  await renderRestingWorkout();
  const checkbox = screen.getByRole('checkbox', { name: 'Bench Press set 1 done', checked: true });
  expect(checkbox.type).toBe('View');
  expect(checkbox).toHaveStyle({ width: 44, height: 44 });
});

test('the phone stays awake only until the workout ends, even if its editor stays mounted', async () => {
  await renderWorkout();
  expect(mockWakeLockCount).toBe(1);
  await act(async () => deleteWorkout(getActiveWorkout()!.id));
  expect(mockWakeLockCount).toBe(0);
});
