import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { JSHandle, Page } from '@playwright/test';
import { CALENDAR_KEY, CLOCK_OFFSET_KEY, TOKEN_KEY } from '../../dev/app/storageKeys';
import { getFixturePaths } from './fixturePaths';
import { restoreReplicaFixture, saveReplicaFixture } from './replicaFixture';

interface DeviceState {
  /** The time of the device and the server when both were saved. */
  capturedAt: number;
  token: string;
  textByKey: Record<string, string>;
}

/** The defaults of idb-keyval, in which the browser's `FileStore` keeps its files. */
const FILE_DATABASE = { databaseName: 'keyval-store', storeName: 'keyval' };

function openFileDatabase(page: Page): Promise<JSHandle<IDBDatabase>> {
  return page.evaluateHandle(
    ({ databaseName, storeName }) =>
      new Promise<IDBDatabase>((resolve) => {
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () => request.result.createObjectStore(storeName);
        request.onsuccess = () => resolve(request.result);
      }),
    FILE_DATABASE,
  );
}

async function readDeviceFiles(page: Page): Promise<{ name: string; content: Uint8Array }[]> {
  return (await openFileDatabase(page)).evaluate(async (database, { storeName }) => {
    const store = database.transaction(storeName).objectStore(storeName);
    const [names, blobs] = [store.getAllKeys(), store.getAll()];
    await new Promise((resolve) => store.transaction.addEventListener('complete', resolve));
    return Promise.all(
      blobs.result.map(async (blob: Blob, index) => ({
        name: names.result[index] as string,
        content: new Uint8Array(await blob.arrayBuffer()),
      })),
    );
  }, FILE_DATABASE);
}

async function writeDeviceFile(page: Page, name: string, content: Uint8Array): Promise<void> {
  await (
    await openFileDatabase(page)
  ).evaluate(
    async (database, file) => {
      const store = database.transaction(file.storeName, 'readwrite').objectStore(file.storeName);
      store.put(new Blob([file.content]), file.name);
      await new Promise((resolve) => store.transaction.addEventListener('complete', resolve));
    },
    { ...FILE_DATABASE, name, content: new Uint8Array(content) },
  );
}

/** Returns the app's own values, and the token that a phone keeps in its keychain. */
export async function readDeviceStorage(page: Page): Promise<Omit<DeviceState, 'capturedAt'>> {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage).sort());
  return {
    token: Object.fromEntries(entries)[TOKEN_KEY]!,
    textByKey: Object.fromEntries(
      entries.filter(([key]) => ![TOKEN_KEY, CLOCK_OFFSET_KEY, CALENDAR_KEY].includes(key)),
    ),
  };
}

/** Stops the app, which closes its database. */
export async function saveDeviceFixture(
  page: Page,
  version: string,
  capturedAt: number,
): Promise<void> {
  const { deviceState, deviceFileDirectory } = getFixturePaths(version);
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const state: DeviceState = { capturedAt, ...(await readDeviceStorage(page)) };
  await writeFile(deviceState, `${JSON.stringify(state, null, 2)}\n`);
  await mkdir(deviceFileDirectory);
  for (const { name, content } of await readDeviceFiles(page))
    await writeFile(join(deviceFileDirectory, name), content);
  await saveReplicaFixture(page, version);
}

export async function loadDeviceState(version: string): Promise<DeviceState> {
  return JSON.parse(await readFile(getFixturePaths(version).deviceState, 'utf8')) as DeviceState;
}

/** `page` must be on the app's origin, with the app not running. */
export async function restoreDeviceFixture(page: Page, version: string): Promise<void> {
  const { token, textByKey } = await loadDeviceState(version);
  await page.evaluate(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    Object.entries({ ...textByKey, [TOKEN_KEY]: token }),
  );
  const { deviceFileDirectory } = getFixturePaths(version);
  for (const name of await readdir(deviceFileDirectory))
    await writeDeviceFile(page, name, await readFile(join(deviceFileDirectory, name)));
  await restoreReplicaFixture(page, version);
}
