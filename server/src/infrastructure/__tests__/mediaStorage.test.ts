import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { testMediaStorageContract } from '../../../../test/support/mediaStorageContract';
import { parseConfig } from '../config';
import { createDirectoryMediaStorage } from '../mediaStorage';

const directory = await mkdtemp(join(tmpdir(), 'rackmates-media-'));
afterAll(() => rm(directory, { recursive: true }));

testMediaStorageContract(createDirectoryMediaStorage(directory));

test('a configuration with both a directory and a bucket is refused', () => {
  expect(() => parseConfig({ MEDIA_DIRECTORY: directory, S3_BUCKET: 'media' })).toThrow(
    /must not be set together with S3_BUCKET\s+→ at MEDIA_DIRECTORY/,
  );
});
