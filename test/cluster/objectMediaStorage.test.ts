import { createObjectMediaStorage } from '@rackmates/server/infrastructure/objectMediaStorage';
import { afterAll, vi } from 'vitest';
import { testMediaStorageContract } from '../support/mediaStorageContract';
import { startObjectStore } from './objectStore';

const { config, environment, stop } = await startObjectStore();
afterAll(stop);
for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);

testMediaStorageContract(await createObjectMediaStorage(config));
