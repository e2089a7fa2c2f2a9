import { recordingCalendar } from './standIns/recordingCalendar';
import { expoSoundPlayer } from '@rackmates/mobile/src/adapters/expoSoundPlayer';
import type { AppServices } from '@rackmates/mobile/src/services/appServices';
import { APP_VERSION } from '@rackmates/mobile/src/services/appVersion';
import { createServerClock } from '@rackmates/mobile/src/services/serverClock';
import { createServerConnection } from '@rackmates/mobile/src/services/serverConnection';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { SERVER_URL } from './devServerClient';
import { browserNetworkMonitor } from './standIns/browserNetworkMonitor';
import { browserSqliteDriver } from './standIns/browserSqliteDriver';
import { browserTokenStore } from './standIns/browserTokenStore';
import { downloadShareGateway } from './standIns/downloadShareGateway';
import { fakeLocalNotifications } from './standIns/fakeLocalNotifications';
import { createFakePushGateway } from './standIns/fakePushGateway';
import { indexedDbFileStore } from './standIns/indexedDbFileStore';
import { manualBackgroundScheduler } from './standIns/manualBackgroundScheduler';
import { offsetClock } from './standIns/offsetClock';
import { onScreenWatchGateway } from './standIns/onScreenWatchGateway';
import { recordingHealthStore } from './standIns/recordingHealthStore';
import { tesseractTextRecognizer } from './standIns/tesseractTextRecognizer';

const clock = createServerClock(offsetClock, AsyncStorage);
const connection = createServerConnection(SERVER_URL, { appVersion: APP_VERSION, clock });

/** The app's services for a browser: the real server, and a stand-in for each phone feature. */
export const devServices: AppServices = {
  ...connection,
  // An export names its bundle by a hash of the content. The dev server's bundle has no such name.
  buildId: document.querySelector<HTMLScriptElement>('script[src*="/index-"]')?.src,
  clock,
  generateId: () => randomUUID(),
  keyValueStorage: AsyncStorage,
  sqliteDriver: browserSqliteDriver,
  tokenStore: browserTokenStore,
  networkMonitor: browserNetworkMonitor,
  fileStore: indexedDbFileStore,
  shareGateway: downloadShareGateway,
  soundPlayer: expoSoundPlayer,
  textRecognizer: tesseractTextRecognizer,
  healthStore: recordingHealthStore,
  calendarGateway: recordingCalendar,
  watchGateway: onScreenWatchGateway,
  localNotifications: fakeLocalNotifications,
  pushGateway: createFakePushGateway(connection.socketClient),
  backgroundScheduler: manualBackgroundScheduler,
};
