import { splitNameWords } from '@rackmates/core/catalog/nameTokens';
import { sql, type RawBuilder } from 'kysely';
import type { HistoryContext } from '../historyWriter';
import { getExerciseTerm } from '../indexing/workoutRows';
import { buildValueList } from '../statements';
import { buildPageClause, type WorkoutKey } from './workoutPages';

const MAX_CODE_POINT = '\u{10FFFF}';
const MAX_COUNTED_MATCHES = 500;

/** The recursive term skips from one distinct word to the next, so history length is irrelevant. */
async function listMatchingTerms(
  { database, getExercise }: HistoryContext,
  prefix: string,
): Promise<string[]> {
  const { rows: words } = await sql<{ word: string }>`
    WITH RECURSIVE words (word) AS (
      SELECT min(term) FROM search_terms WHERE term >= ${prefix}
      UNION ALL
      SELECT (SELECT min(term) FROM search_terms WHERE term > word)
      FROM words WHERE word < ${prefix + MAX_CODE_POINT}
    )
    SELECT word FROM words WHERE word < ${prefix + MAX_CODE_POINT}
  `.execute(database);
  const exercises = await database.selectFrom('exercises').select('id').execute();
  const exerciseTerms = exercises
    .filter(({ id }) =>
      splitNameWords(getExercise(id).name).some((word) => word.startsWith(prefix)),
    )
    .map(({ id }) => getExerciseTerm(id));
  return [...words.map(({ word }) => word), ...exerciseTerms];
}

async function countMatches(
  { database }: HistoryContext,
  terms: readonly string[],
): Promise<number> {
  const matches = database
    .selectFrom('searchTerms')
    .select('term')
    .where('term', 'in', buildValueList(terms))
    .limit(MAX_COUNTED_MATCHES);
  const { matchCount } = await database
    .selectFrom(matches.as('matches'))
    .select(({ fn }) => fn.countAll<number>().as('matchCount'))
    .executeTakeFirstOrThrow();
  return matchCount;
}

/** Selects the workouts in whose name, notes or exercise names each word of `text` starts a word. */
export async function buildSearchQuery(
  context: HistoryContext,
  text: string,
  cursor: string | undefined,
): Promise<RawBuilder<WorkoutKey>> {
  const words = await Promise.all(
    splitNameWords(text).map(async (prefix) => {
      const terms = await listMatchingTerms(context, prefix);
      return { terms, matchCount: await countMatches(context, terms) };
    }),
  );
  // The query reads the workouts of the rarest word, and tests each for the other words.
  const [firstTerms = [], ...otherTermLists] = words
    .sort((left, right) => left.matchCount - right.matchCount)
    .map(({ terms }) => terms);
  const conditions = otherTermLists.map(
    (terms) => sql`EXISTS (SELECT 1 FROM search_terms other
      WHERE other.workout_id = candidate.workout_id AND other.term IN ${buildValueList(terms)})`,
  );
  const clause = sql.join([...conditions, buildPageClause(cursor)], sql` AND `);
  return sql`
    SELECT DISTINCT workout_id, started_at
    FROM json_each(${JSON.stringify(firstTerms)}) first_term CROSS JOIN workouts
    WHERE workout_id IN (
      SELECT workout_id FROM search_terms candidate WHERE term = first_term.value AND ${clause}
    ) AND ${buildPageClause(undefined)}`;
}
