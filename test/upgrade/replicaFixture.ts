/** Copies the origin-private file system, in which the browser's SQLite keeps the history replica. */
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { JSHandle, Page } from '@playwright/test';
import { FIRST_VERSION, getFixturePaths } from './fixturePaths';

type BrowserDirectory = JSHandle<FileSystemDirectoryHandle>;

const openRoot = (page: Page): Promise<BrowserDirectory> =>
  page.evaluateHandle(() => navigator.storage.getDirectory());

const openSubdirectory = (parent: BrowserDirectory, name: string): Promise<BrowserDirectory> =>
  parent.evaluateHandle(
    (handle, entry) => handle.getDirectoryHandle(entry, { create: true }),
    name,
  );

function readBrowserFile(directory: BrowserDirectory, name: string): Promise<Uint8Array> {
  return directory.evaluate(async (handle, fileName) => {
    const file = await (await handle.getFileHandle(fileName)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  }, name);
}

function writeBrowserFile(
  directory: BrowserDirectory,
  name: string,
  content: Uint8Array,
): Promise<void> {
  return directory.evaluate(
    async (handle, file) => {
      const fileHandle = await handle.getFileHandle(file.name, { create: true });
      await new Blob([file.content]).stream().pipeTo(await fileHandle.createWritable());
    },
    { name, content: new Uint8Array(content) },
  );
}

async function copyFromBrowser(source: BrowserDirectory, targetDirectory: string): Promise<void> {
  await mkdir(targetDirectory);
  const entries = await source.evaluate((handle) =>
    Array.fromAsync(handle.values(), ({ name, kind }) => ({ name, kind })),
  );
  for (const { name, kind } of entries) {
    const path = join(targetDirectory, name);
    if (kind === 'file') await writeFile(path, await readBrowserFile(source, name));
    else await copyFromBrowser(await openSubdirectory(source, name), path);
  }
}

async function copyToBrowser(sourceDirectory: string, target: BrowserDirectory): Promise<void> {
  for (const entry of await readdir(sourceDirectory, { withFileTypes: true })) {
    const path = join(sourceDirectory, entry.name);
    if (entry.isFile()) await writeBrowserFile(target, entry.name, await readFile(path));
    else await copyToBrowser(path, await openSubdirectory(target, entry.name));
  }
}

export async function saveReplicaFixture(page: Page, version: string): Promise<void> {
  await copyFromBrowser(await openRoot(page), getFixturePaths(version).replicaDirectory);
}

export async function restoreReplicaFixture(page: Page, version: string): Promise<void> {
  const { replicaDirectory } = getFixturePaths(version);
  if (version !== FIRST_VERSION) await copyToBrowser(replicaDirectory, await openRoot(page));
}
