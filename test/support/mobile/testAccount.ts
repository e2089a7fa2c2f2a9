import { afterEach, jest } from '@jest/globals';
import type { User } from '@rackmates/core/models/users';
import {
  endAccountSession,
  startAccountSession,
} from '@rackmates/mobile/src/actions/account/accountLifecycle';
import { installServices, type AppServices } from '@rackmates/mobile/src/services/appServices';
import { cleanup } from '@testing-library/react-native';
import { TEST_START_TIME } from '../../factories/time';
import { buildUser } from '../../factories/users';
import { createTestServices } from './testServices';

afterEach(async () => {
  await cleanup();
  await endAccountSession('accountDeleted');
});

/** Signs in on an offline device with every feature started and the fake timers at `TEST_START_TIME`. */
export async function openTestAccount(
  serviceOverrides: Partial<AppServices> = {},
  user: User = buildUser(),
) {
  jest.setSystemTime(TEST_START_TIME);
  const services = createTestServices(serviceOverrides);
  installServices(services);
  await startAccountSession({ token: 'test-token', user });
  return { services, user };
}
