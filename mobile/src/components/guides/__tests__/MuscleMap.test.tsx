import { render, screen } from '@testing-library/react-native';
import { MuscleMap } from '../MuscleMap';

test("a screen reader gets the muscles in words, and none of the map library's own labels", async () => {
  await render(
    <MuscleMap muscles={{ primary: ['hamstrings'], secondary: ['glutes', 'lowerBack'] }} />,
  );

  expect(screen.getByText('Mainly hamstrings. Also glutes, lower back.')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/./)).toEqual([screen.getByRole('img', { name: 'Muscle map' })]);
});
