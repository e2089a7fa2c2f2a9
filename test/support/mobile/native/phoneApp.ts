import './expoModules';
import './health';
import './notifications';
import './watch';
import { jest } from '@jest/globals';
import {
  endAccountSession,
  restoreAccount,
} from '@rackmates/mobile/src/actions/account/accountLifecycle';
import { expoCalendarGateway } from '@rackmates/mobile/src/adapters/expoCalendarGateway';
import { expoLocalNotifications } from '@rackmates/mobile/src/adapters/expoLocalNotifications';
import { secureTokenStore } from '@rackmates/mobile/src/adapters/secureTokenStore';
import { systemShareGateway } from '@rackmates/mobile/src/adapters/systemShareGateway';
import { getServices, installServices } from '@rackmates/mobile/src/services/appServices';
import { reportAppTouch } from '@rackmates/mobile/src/services/device/timeouts';
import { deserialize, serialize } from 'node:v8';
import { Share } from 'react-native';
import { platformAdapters } from '../../../../mobile/src/adapters/platformAdapters';
import { buildUser } from '../../../factories/users';
import { createMemoryStorage } from '../../../fakes/memoryStorage';
import { openTestAccount } from '../testAccount';
import { phone, resetPhone, runNativeCall } from './phone';

jest
  .spyOn(Share, 'share')
  .mockImplementation(({ message }) =>
    runNativeCall('share', () => void phone.sharedItems.push(message)),
  );

/** AsyncStorage writes in order, so a write that hangs holds back every later one. */
function createPhoneStorage() {
  const storage = createMemoryStorage(phone.storedTextsByKey);
  let latestWrite = Promise.resolve();
  return {
    ...storage,
    setItem: (key, text) =>
      (latestWrite = latestWrite.then(() =>
        runNativeCall('writeStorage', () => storage.setItem(key, text)),
      )),
  };
}

/** Signs in offline on a new phone, with the production adapters. */
export function openPhoneApp(userOverrides = {}) {
  resetPhone();
  return openTestAccount(
    {
      ...platformAdapters,
      calendarGateway: expoCalendarGateway,
      localNotifications: expoLocalNotifications,
      shareGateway: systemShareGateway,
      tokenStore: secureTokenStore,
      keyValueStorage: createPhoneStorage(),
    },
    buildUser(userOverrides),
  );
}

/** Drops the app's memory. Whatever the old session does from now on is undone. */
export async function killApp(): Promise<void> {
  const state = deserialize(serialize(phone));
  const killedAt = Date.now();
  void endAccountSession('sessionExpired');
  // Every pending native call of the old process times out.
  await jest.advanceTimersByTimeAsync(5000);
  reportAppTouch();
  await jest.advanceTimersByTimeAsync(60_000);
  jest.setSystemTime(killedAt);
  resetPhone(state);
  installServices({ ...getServices(), keyValueStorage: createPhoneStorage() });
}

export async function restartApp(): Promise<void> {
  await killApp();
  await restoreAccount();
  await jest.advanceTimersByTimeAsync(3000);
}
