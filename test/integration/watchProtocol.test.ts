import { readFile } from 'node:fs/promises';
import {
  WATCH_PROTOCOL_VERSION,
  watchCommandSchema,
  watchContextSchema,
  watchSetSchema,
} from '@rackmates/core/models/watch';
import { expect, test } from 'vitest';

const swiftSource = await readFile('mobile/targets/watch/WatchProtocol.swift', 'utf8');

function listSwiftMembers(typeName: string) {
  const [, body] = swiftSource.match(new RegExp(`(?:struct|enum) ${typeName}:[^{]*{([^}]*)}`));
  return [...body.matchAll(/(?:let|case) (\w+)/g)].map(([, name]) => name);
}

test.each([
  ['WatchSet', Object.keys(watchSetSchema.shape)],
  ['WatchContext', Object.keys(watchContextSchema.shape)],
  ['WatchCommand', Object.keys(watchCommandSchema.shape)],
  ['WatchStatus', watchContextSchema.shape.status.options],
  ['WatchCommandType', [watchCommandSchema.shape.type.value]],
])('the Swift type %s has the members of its schema', (typeName, expectedMembers) => {
  expect(listSwiftMembers(typeName)).toEqual(expectedMembers);
});

test.each(['mobile/targets/watch/WorkoutView.swift', 'dev/app/panel/WatchSection.tsx'])(
  '%s shows every text of a set',
  async (path) => {
    const source = await readFile(path, 'utf8');
    const textKeys = Object.keys(watchSetSchema.shape).filter((key) => /(Name|Label)$/.test(key));
    for (const key of textKeys) expect(source).toContain(`currentSet.${key}`);
  },
);

test('Swift and TypeScript have the same protocol version', () => {
  expect(swiftSource).toContain(`let watchProtocolVersion = ${WATCH_PROTOCOL_VERSION}\n`);
});
