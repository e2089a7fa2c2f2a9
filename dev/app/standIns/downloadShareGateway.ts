import type { SharedFile, ShareGateway } from '@rackmates/mobile/src/services/device/shareGateway';

function downloadFile({ uri, fileName }: Omit<SharedFile, 'mimeType'>): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}

/** A browser has no share sheet, so what would be shared is downloaded. */
export const downloadShareGateway: ShareGateway = {
  shareFile: downloadFile,
  shareText: (text) =>
    downloadFile({ uri: URL.createObjectURL(new Blob([text])), fileName: 'shared.txt' }),
};
