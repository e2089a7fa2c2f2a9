import type { WeekStatus } from '@rackmates/core/models/weeks';
import { act, screen } from '@testing-library/react-native';
import { buildCrew, buildCrewMember } from '../../../../../test/factories/crews';
import { buildWeekStatus } from '../../../../../test/factories/weeks';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { renderWithProviders } from '../../../../../test/support/mobile/renderWithProviders';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { crewsQuery } from '../../../stores/crews/crewsStore';
import { applyWeekStatus } from '../../../stores/weeks/weeksStore';
import { saveWorkout } from '../../../stores/workout/workoutsStore';
import { CrewGoalCard } from '../CrewGoalCard';

const getRing = () => screen.getByRole('progressbar', { name: 'Weekly goal' });

/** The user has 1 of 3 workouts, in a crew of 30. */
async function renderCard(overrides: Partial<WeekStatus> = {}): Promise<WeekStatus> {
  const { user } = await openTestAccount();
  const crewMates = Array.from({ length: 29 }, () => buildCrewMember());
  const crew = buildCrew({ members: [...crewMates, buildCrewMember({ id: user.id })] });
  const status = buildWeekStatus(crew, overrides);
  crewsQuery.updateData(() => ({ crews: [crew] }));
  applyWeekStatus(status);
  saveWorkout(buildWorkout());
  await renderWithProviders(<CrewGoalCard />);
  return status;
}

test("the card shows all 30 counts, the viewer's first and with their unsynced workout", async () => {
  await renderCard();
  const counts = screen.getAllByLabelText(/, \d of 3$/);
  expect(counts).toHaveLength(30);
  expect(counts[0]).toHaveAccessibleName('You, 1 of 3');
  expect(screen.getByText('2 more open your drop')).toBeOnTheScreen();
});

test('the last member below the goal is told that the crew waits on them', async () => {
  const status = await renderCard();
  expect(screen.queryByText('Waiting on you')).toBeNull();
  const progress = [{ weekStart: status.openWeekStart, workoutCount: 3 }];
  const members = status.members.map((member) => ({ ...member, progress }));
  await act(() => applyWeekStatus({ ...status, members, revision: 2 }));
  expect(screen.getByText('Waiting on you')).toBeOnTheScreen();
});

test('in a first week, the streak is safe once any two members are at the goal', async () => {
  const status = await renderCard({ weeklyGoal: 1 });
  const progress = [{ weekStart: status.openWeekStart, workoutCount: 1 }];
  const [member, ...others] = status.members.map((entry) => ({
    ...entry,
    firstRequiredWeekStart: '2027-01-11',
  }));
  await act(() => applyWeekStatus({ ...status, members: [member!, ...others], revision: 2 }));
  expect(await screen.findByText('Waiting on one more')).toBeOnTheScreen();
  await act(() =>
    applyWeekStatus({ ...status, members: [{ ...member!, progress }, ...others], revision: 3 }),
  );
  expect(await screen.findByText('Streak is safe')).toBeOnTheScreen();
});

test('offline, the ring rolls over to the pending goal on Monday', async () => {
  await renderCard({ goalChanges: [{ effectiveWeekStart: '2027-01-11', weeklyGoal: 5 }] });
  expect(getRing()).toHaveTextContent('1/3');
  jest.setSystemTime(new Date(2027, 0, 11));
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(getRing()).toHaveTextContent('0/5');
  expect(screen.getByText('7 days left')).toBeOnTheScreen();
});

test('an older revision is ignored', async () => {
  const status = await renderCard({ revision: 5 });
  await act(() => applyWeekStatus({ ...status, weeklyGoal: 9, revision: 4 }));
  expect(getRing()).toHaveTextContent('1/3');
  await act(() => applyWeekStatus({ ...status, weeklyGoal: 9, revision: 6 }));
  expect(getRing()).toHaveTextContent('1/9');
});
