import type { WeekStatus } from '@rackmates/core/models/weeks';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCrew, buildCrewMember } from '../../../../../test/factories/crews';
import { buildWeekStatus } from '../../../../../test/factories/weeks';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { renderWithProviders } from '../../../../../test/support/mobile/renderWithProviders';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { crewsQuery } from '../../../stores/crews/crewsStore';
import { blockedUsersQuery } from '../../../stores/safety/blockedUsersStore';
import { applyWeekStatus } from '../../../stores/weeks/weeksStore';
import { saveWorkout } from '../../../stores/workout/workoutsStore';
import { CrewGoalCard } from '../CrewGoalCard';

const getRing = () => screen.getByRole('progressbar', { name: 'Weekly goal' });
const listMemberRows = () => screen.getAllByLabelText(/, \d of 3$/);

/** The user has 1 of 3 workouts, in a crew of 30. */
async function renderCard(overrides: Partial<WeekStatus> = {}): Promise<WeekStatus> {
  const { user } = await openTestAccount();
  const crewMates = Array.from({ length: 29 }, (_, index) =>
    buildCrewMember({ displayName: `Lifter ${index + 1}` }),
  );
  const crew = buildCrew({ members: [...crewMates, buildCrewMember({ id: user.id })] });
  const status = buildWeekStatus(crew, overrides);
  crewsQuery.updateData(() => ({ crews: [crew] }));
  applyWeekStatus(status);
  saveWorkout(buildWorkout());
  await renderWithProviders(<CrewGoalCard />);
  return status;
}

test("a crew of 30 collapses, with the viewer's unsynced workout first and everyone behind named", async () => {
  await renderCard();
  expect(listMemberRows()).toHaveLength(8);
  expect(listMemberRows()[0]).toHaveAccessibleName('You, 1 of 3');
  expect(
    screen.getByText(/^Also behind: Lifter 8, (Lifter \d+, ){20}Lifter 29$/),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 more open your drop')).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Show all 30'));
  expect(listMemberRows()).toHaveLength(30);
});

test('the newest of 30 members has a row and a Nudge when they are behind, unless blocked', async () => {
  const status = await renderCard();
  const progress = [{ weekStart: status.openWeekStart, workoutCount: 3 }];
  const members = status.members.map((member, index) =>
    index === 28 ? member : { ...member, progress },
  );
  await act(() => applyWeekStatus({ ...status, members, revision: 2 }));
  expect(await screen.findByText('On track, if you add two and Lifter 29 three')).toBeOnTheScreen();
  expect(listMemberRows()).toHaveLength(5);
  expect(screen.getByRole('button', { name: /^Nudge/ })).toHaveAccessibleName('Nudge Lifter 29');

  const blockedUsers = [buildCrewMember({ id: members[28]!.userId })];
  await act(() => blockedUsersQuery.updateData(() => ({ blockedUsers, revision: 2 })));
  await waitFor(() => expect(screen.queryByText('Nudge')).toBeNull());
});

test('in a first week, the crew goal is met once any two members are at the goal', async () => {
  const status = await renderCard({ weeklyGoal: 1 });
  const progress = [{ weekStart: status.openWeekStart, workoutCount: 1 }];
  const [member, ...others] = status.members.map((entry) => ({
    ...entry,
    firstRequiredWeekStart: '2027-01-11',
  }));
  await act(() => applyWeekStatus({ ...status, members: [member!, ...others], revision: 2 }));
  expect(await screen.findByText('On track, if Lifter 1 adds one')).toBeOnTheScreen();
  await act(() =>
    applyWeekStatus({ ...status, members: [{ ...member!, progress }, ...others], revision: 3 }),
  );
  expect(await screen.findByText('Crew goal met')).toBeOnTheScreen();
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
