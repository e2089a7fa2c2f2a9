import { execFileSync } from 'node:child_process';
import { dropDatabase, prepareDatabase } from '../server/databases';

const OUTPUT_PATH = 'server/src/infrastructure/database/schema.ts';
const databaseName = `rackmates_codegen_${process.pid}`;

try {
  const options = [
    ['--url', await prepareDatabase(databaseName)],
    ['--dialect', 'postgres'],
    ['--out-file', OUTPUT_PATH],
    // Matches the type parsers of createPool.
    [
      '--type-mapping',
      JSON.stringify({
        date: 'string',
        int8: 'number',
        numeric: 'number',
        timestamptz: 'Date',
        jsonb: 'unknown',
      }),
    ],
    ['--camel-case'],
  ];
  execFileSync('kysely-codegen', options.flat(), { stdio: 'inherit' });
  execFileSync('prettier', ['--write', OUTPUT_PATH], { stdio: 'inherit' });
} finally {
  await dropDatabase(databaseName);
}
