import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import type { ObjectStoreConfig } from '@rackmates/server/infrastructure/config';
import { vi } from 'vitest';
import { findFreePort, startProcess } from '../support/serverProcesses';

const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const CREDENTIAL_VARIABLES = {
  AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
  AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
  AWS_EC2_METADATA_DISABLED: 'true',
};
const PORT_OPTIONS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);
const SERVER_OPTIONS = [
  '-ip=127.0.0.1',
  '-ip.bind=127.0.0.1',
  '-master.telemetry=false',
  '-master.peers=none',
  '-master.volumeSizeLimitMB=64',
  '-volume.max=32',
  '-volume.preStopSeconds=0',
  '-s3',
  '-s3.port.iceberg=0',
];

export interface ObjectStore {
  config: ObjectStoreConfig;
  /** The variables with which a server uses the store. */
  environment: Record<string, string>;
  listKeys: () => Promise<(string | undefined)[]>;
  stop: () => Promise<void>;
}

/** Starts SeaweedFS on loopback, with one empty bucket. */
export async function startObjectStore(): Promise<ObjectStore> {
  const directory = await mkdtemp(join(tmpdir(), 'rackmates-objects-'));
  const ports = await Promise.all(PORT_OPTIONS.map(findFreePort));
  const portOptions = PORT_OPTIONS.map((option, index) => `-${option}=${ports[index]}`);
  const serverProcess = await startProcess(
    ['weed', 'server', `-dir=${directory}`, ...SERVER_OPTIONS, ...portOptions],
    'Start Seaweed S3 API Server',
    { cwd: directory, env: { PATH: process.env.PATH, ...CREDENTIAL_VARIABLES } },
  );
  const [bucket, endpoint, region] = ['media', `http://127.0.0.1:${ports[0]}`, 'us-east-1'];
  const client = new S3({ endpoint, region, credentials: CREDENTIALS, forcePathStyle: true });
  await vi.waitFor(() => client.createBucket({ Bucket: bucket }), {
    timeout: 60_000,
    interval: 250,
  });
  return {
    config: { bucket, endpoint, region },
    environment: {
      S3_BUCKET: bucket,
      S3_ENDPOINT: endpoint,
      ...CREDENTIAL_VARIABLES,
    },
    listKeys: async () =>
      ((await client.listObjectsV2({ Bucket: bucket })).Contents ?? []).map(({ Key }) => Key),
    async stop() {
      await serverProcess.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
