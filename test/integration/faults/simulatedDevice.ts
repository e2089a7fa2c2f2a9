import { removeSyncedData } from '@rackmates/mobile/src/services/accountCleanup';
import type { KeyValueStorage } from '@rackmates/mobile/src/services/device/keyValueStorage';
import { vi } from 'vitest';
import { buildPhoto } from '../../factories/images';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import type { TestUser } from '../../support/testUser';
import type { FaultInjector } from './faultInjector';
import { launchApp, type AppOptions, type SimulatedApp } from './simulatedApp';

const photo = new Blob([new Uint8Array(await buildPhoto(60, 80).jpeg().toBuffer())]);

/** What one app process can reach of the device's disk. After a crash it changes nothing. */
function mountDisk(storage: KeyValueStorage, fileNames: Set<string>, faults: FaultInjector) {
  const crash = new AbortController();
  const runWrite = async (write: () => unknown) => void (crash.signal.aborted || write());
  const runStorageWrite = (write: () => unknown) =>
    runWrite(() => {
      if (faults.shouldInject('clientCrash')) return crash.abort();
      if (faults.shouldInject('failedStorageWrite')) throw new Error('Injected write failure');
      write();
    });
  const disk: Pick<AppOptions, 'keyValueStorage' | 'fileStore'> = {
    keyValueStorage: {
      ...storage,
      setItem: (key, text) => runStorageWrite(() => storage.setItem(key, text)),
      removeItem: (key) => runStorageWrite(() => storage.removeItem(key)),
    },
    fileStore: {
      saveFile: (fileName) => runWrite(() => fileNames.add(fileName)),
      deleteFile: (fileName) => runWrite(() => fileNames.delete(fileName)),
      getFileUri: async (fileName) => fileName,
      getFileBlob: async (fileName) => (fileNames.has(fileName) ? photo : null),
      listFileNames: async () => [...fileNames],
      clearTemporaryFiles: async () => {},
    },
  };
  return { disk, crashSignal: crash.signal };
}

function waitForWrites({ storage }: SimulatedApp): Promise<void> {
  return vi.waitFor(storage.flushWrites, { interval: 1, timeout: 60_000 });
}

export async function createDevice(
  user: TestUser,
  options: Pick<AppOptions, 'serverUrl' | 'clock'>,
  faults: FaultInjector,
) {
  const storage = createMemoryStorage();
  const fileNames = new Set<string>();
  let token = user.token;
  let isOnline = true;

  async function startProcess() {
    const { disk, crashSignal } = mountDisk(storage, fileNames, faults);
    const crash = new Promise((resolve) => crashSignal.addEventListener('abort', resolve));
    const app = await launchApp({ ...options, ...disk, userId: user.id, token, isOnline });
    void crash.then(app.stopApp);
    return { app, crashSignal };
  }
  let appProcess = await startProcess();

  /** Relaunches the app after a crash. */
  async function openApp(): Promise<SimulatedApp> {
    while (appProcess.crashSignal.aborted) appProcess = await startProcess();
    return appProcess.app;
  }

  return {
    user,
    openApp,
    isOnline: () => isOnline,
    /** Restarts the app with or without a connection. */
    async setOnline(shouldBeOnline: boolean): Promise<void> {
      if (shouldBeOnline === isOnline) return;
      const app = await openApp();
      app.stopApp();
      await waitForWrites(app);
      isOnline = shouldBeOnline;
      appProcess = await startProcess();
    },
    /** Returns whether the action's writes reached storage before any crash. */
    async runAction(action: (app: SimulatedApp) => unknown): Promise<boolean> {
      const app = await openApp();
      await action(app);
      await waitForWrites(app);
      return !appProcess.crashSignal.aborted;
    },
    /** Signs out with whatever is pending, and signs in again. */
    async replaceSession(signIn: (app: SimulatedApp) => Promise<string>): Promise<void> {
      const app = await openApp();
      app.stopApp();
      await removeSyncedData({ ...app, replica: { eraseReplica: async () => {} } });
      token = await signIn(app);
      appProcess = await startProcess();
    },
    close: () => appProcess.app.stopApp(),
  };
}

export type SimulatedDevice = Awaited<ReturnType<typeof createDevice>>;
