import { expoCalendarGateway } from './expoCalendarGateway';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeBuildVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import type { AppServices } from '../services/appServices';
import { APP_VERSION } from '../services/appVersion';
import { createServerClock } from '../services/serverClock';
import { createServerConnection } from '../services/serverConnection';
import { documentFileStore } from './documentFileStore';
import { expoBackgroundScheduler } from './expoBackgroundScheduler';
import { expoLocalNotifications } from './expoLocalNotifications';
import { expoSoundPlayer } from './expoSoundPlayer';
import { createExpoSqliteDriver } from './expoSqliteDriver';
import { netInfoNetworkMonitor } from './netInfoNetworkMonitor';
import { platformAdapters } from './platformAdapters';
import { secureTokenStore } from './secureTokenStore';
import { createSocketPushGateway } from './socketPushGateway';
import { createSystemClock } from './systemClock';
import { systemShareGateway } from './systemShareGateway';

export function createProductionServices(serverUrl: string | undefined): AppServices {
  if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  const clock = createServerClock(createSystemClock(), AsyncStorage);
  const connection = createServerConnection(serverUrl.replace(/\/$/, ''), {
    appVersion: APP_VERSION,
    clock,
  });
  return {
    ...connection,
    ...platformAdapters,
    // A development build reloads its code under the same number.
    buildId: __DEV__ ? undefined : `${APP_VERSION}+${nativeBuildVersion}`,
    clock,
    generateId: () => randomUUID(),
    keyValueStorage: AsyncStorage,
    // The cache directory is the one that iOS leaves out of backups.
    sqliteDriver: createExpoSqliteDriver(() => Paths.cache.uri),
    tokenStore: secureTokenStore,
    networkMonitor: netInfoNetworkMonitor,
    fileStore: documentFileStore,
    shareGateway: systemShareGateway,
    soundPlayer: expoSoundPlayer,
    calendarGateway: expoCalendarGateway,
    localNotifications: expoLocalNotifications,
    pushGateway: createSocketPushGateway(connection.socketClient),
    backgroundScheduler: expoBackgroundScheduler,
  };
}
