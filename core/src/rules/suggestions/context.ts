/** `weight` is in the user's unit. */
export interface SetNumbers {
  weight: number;
  reps: number;
}

export interface SuggestionInput {
  /** One exercise's sessions, oldest first. */
  sessions: readonly { startedAt: number; sets: readonly SetNumbers[] }[];
  /** Today's sets of the exercise. */
  doneSets: readonly SetNumbers[];
  /** The row as prefilled. */
  currentSet: SetNumbers;
  weightStep: number;
}

/** A set of an earlier session. */
export interface PastSet extends SetNumbers {
  /** 0 in the latest session. */
  sessionAge: number;
  index: number;
  previous: SetNumbers | undefined;
  /** The set at the same index, one session earlier. */
  lastTime: SetNumbers | undefined;
  /** From 0 to 1: how alike the start of its session and today's sets are. */
  similarity: number;
}

export interface SuggestionContext extends Omit<SuggestionInput, 'sessions'> {
  previous: SetNumbers | undefined;
  /** Latest session first. */
  pastSets: PastSet[];
  /** Of each session, the set at the current set's index, else its last one. */
  slotSets: PastSet[];
}

export const MAX_SUGGESTION_SESSIONS = 24;
const MAX_SETS_PER_SESSION = 30;

export const roundWeight = (weight: number): number => Math.round(weight * 100) / 100;

const normalizeSet = ({ weight, reps }: SetNumbers): SetNumbers => ({
  weight: roundWeight(weight),
  reps,
});

function computeSimilarity(sets: readonly SetNumbers[], doneSets: readonly SetNumbers[]): number {
  const getChange = (list: readonly SetNumbers[], index: number): number =>
    Math.sign((list[index]?.weight ?? 0) - (list[index - 1]?.weight ?? 0));
  return doneSets.reduce(
    (similarity, { weight, reps }, index) =>
      similarity ** 0.7 *
      (sets[index]?.weight === weight ? 1 : 0.6) *
      (sets[index]?.reps === reps ? 1 : 0.6) *
      (getChange(sets, index) === getChange(doneSets, index) ? 1 : 0.4),
    1,
  );
}

export function buildContext(input: SuggestionInput): SuggestionContext {
  const doneSets = input.doneSets.map(normalizeSet);
  const sessions = input.sessions
    .slice(-MAX_SUGGESTION_SESSIONS)
    .map(({ sets }) => sets.slice(0, MAX_SETS_PER_SESSION).map(normalizeSet))
    .filter(({ length }) => length > 0)
    .reverse()
    .map((sets, sessionAge, allSets) => {
      const similarity = computeSimilarity(sets, doneSets);
      return sets.map(({ weight, reps }, index): PastSet => {
        const [previous, lastTime] = [sets[index - 1], allSets[sessionAge + 1]?.[index]];
        return { weight, reps, sessionAge, index, previous, lastTime, similarity };
      });
    });
  return {
    doneSets,
    currentSet: normalizeSet(input.currentSet),
    weightStep: input.weightStep,
    previous: doneSets.at(-1),
    pastSets: sessions.flat(),
    slotSets: sessions.flatMap((sets) => sets[doneSets.length] ?? sets.slice(-1)),
  };
}
