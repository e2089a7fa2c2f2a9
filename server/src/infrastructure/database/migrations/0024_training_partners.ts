export default /* sql */ `
CREATE INDEX workouts_joined ON workouts (user_id) WHERE joined_workout_id IS NOT NULL;
`;
