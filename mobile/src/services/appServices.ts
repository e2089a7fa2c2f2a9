import type { CalendarGateway } from './device/calendarGateway';
import type { BackgroundScheduler } from './device/backgroundScheduler';
import type { FileStore } from './device/fileStore';
import type { HealthStore } from './device/healthStore';
import type { KeyValueStorage } from './device/keyValueStorage';
import type { LocalNotificationGateway } from './device/localNotificationGateway';
import type { NetworkMonitor } from './device/networkMonitor';
import type { PushGateway } from './device/pushGateway';
import type { ShareGateway } from './device/shareGateway';
import type { SoundPlayer } from './device/soundPlayer';
import type { SqliteDriver } from './device/sqliteDriver';
import type { TextRecognizer } from './device/textRecognizer';
import type { TokenStore } from './device/tokenStore';
import type { WatchGateway } from './device/watchGateway';
import type { ServerClock } from './serverClock';
import type { ServerConnection } from './serverConnection';

/** What an entry point hands to `App`. */
export interface AppServices extends ServerConnection {
  /**
   * Changes whenever the app's code does. A stored value that the same build wrote is read without
   * validation; with no id, every value is validated.
   */
  buildId?: string;
  clock: ServerClock;
  /** Returns a random lower-case UUID. */
  generateId: () => string;
  keyValueStorage: KeyValueStorage;
  sqliteDriver: SqliteDriver;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  fileStore: FileStore;
  shareGateway: ShareGateway;
  soundPlayer: SoundPlayer;
  textRecognizer: TextRecognizer;
  healthStore: HealthStore;
  calendarGateway: CalendarGateway;
  watchGateway: WatchGateway;
  localNotifications: LocalNotificationGateway;
  pushGateway: PushGateway;
  backgroundScheduler: BackgroundScheduler;
}

let installedServices: AppServices | undefined;

export function installServices(services: AppServices): void {
  installedServices = services;
}

export function getServices(): AppServices {
  if (!installedServices) throw new Error('getServices was called before installServices');
  return installedServices;
}

/** The server's time in milliseconds since the Unix epoch. Use it instead of `Date.now`. */
export function getNow(): number {
  return getServices().clock.now();
}

/** The system's alarms, the health store and the watch go by the phone's own clock. */
export function convertToDeviceTime(time: number): number {
  return time - getServices().clock.getOffsetMs();
}

export function convertFromDeviceTime(deviceTime: number): number {
  return deviceTime + getServices().clock.getOffsetMs();
}
