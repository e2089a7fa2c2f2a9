import type { ObjectStoreConfig } from './config';
import type { MediaStorage } from './mediaStorage';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 15_000;

/** Stores media in an S3-compatible bucket. Credentials come from the SDK's default provider chain. */
export async function createObjectMediaStorage(config: ObjectStoreConfig): Promise<MediaStorage> {
  // A node with a media directory spends no memory or start-up time on the SDK.
  const { paginateListObjectsV2, S3 } = await import('@aws-sdk/client-s3');
  const { bucket: Bucket, endpoint, region } = config;
  const client = new S3({
    endpoint,
    region,
    // Stores other than AWS seldom have a DNS name per bucket, or the optional checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
  return {
    async writeFile(fileName, content) {
      await client.putObject({ Bucket, Key: fileName, Body: content });
    },
    async readFile(fileName) {
      const { Body } = await client.getObject({ Bucket, Key: fileName });
      if (!Body) throw new Error(`The object store returned no body for ${fileName}`);
      return Buffer.from(await Body.transformToByteArray());
    },
    async deleteFile(fileName) {
      await client.deleteObject({ Bucket, Key: fileName });
    },
    async *scanFileNames(Prefix) {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
        yield* Contents.flatMap(({ Key }) => Key ?? []);
      }
    },
  };
}
