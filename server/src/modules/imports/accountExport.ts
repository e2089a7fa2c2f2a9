import { userSchema, type User } from '@rackmates/core/models/users';
import { generateJsonArray } from '@rackmates/core/rules/jsonChunks';
import { Readable } from 'node:stream';
import type { Database } from '../../infrastructure/database/database';
import { openSections, type ReadImage } from './exportSections';

async function* generateAccountJson(
  database: Database,
  user: User,
  readImage: ReadImage,
): AsyncGenerator<string> {
  yield `{"user":${JSON.stringify(userSchema.parse(user))},"sections":{`;
  const sections = Object.entries(openSections(database, user.id, readImage));
  for (const [index, [name, batches]] of sections.entries()) {
    yield `${index === 0 ? '' : ','}${JSON.stringify(name)}:`;
    yield* generateJsonArray(batches);
  }
  yield '}}';
}

/** Streams an `AccountExport` as JSON, reading a batch only when the client has taken the last. */
export function streamAccountExport(
  database: Database,
  user: User,
  readImage: ReadImage,
): Readable {
  return Readable.from(generateAccountJson(database, user, readImage), { objectMode: false });
}
