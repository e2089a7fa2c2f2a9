import { screen } from '@testing-library/react-native';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { renderWithProviders } from '../../../../../test/support/mobile/renderWithProviders';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { saveWorkout } from '../../../stores/workout/workoutsStore';
import { LastWorkoutCard } from '../LastWorkoutCard';
import { RecentWorkouts } from '../RecentWorkouts';

test.each([
  ['LastWorkoutCard', LastWorkoutCard],
  ['RecentWorkouts', RecentWorkouts],
])('%s dates a workout in the time zone where it was logged', async (_, Component) => {
  await openTestAccount();
  saveWorkout(buildWorkout({ startedAt: Date.parse('2027-01-03T22:00Z'), timeZone: 'Asia/Tokyo' }));
  await renderWithProviders(<Component />);
  expect(screen.getByText(/Mon 4 Jan/)).toBeOnTheScreen();
});
