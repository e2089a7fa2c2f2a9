/** Small enough to be parsed between two frames or touches. */
export const FILE_CHUNK_BYTES = 128 * 1024;

/** Files that survive a restart, addressed by name because the app's directory moves on an update. */
export interface FileStore {
  /** Copies a temporary file in. Start `fileName` with the user id; account deletion removes by that prefix. */
  saveFile: (fileName: string, sourceUri: string) => Promise<void>;
  /** Returns a URI that an image view can show. */
  getFileUri: (fileName: string) => Promise<string>;
  /** Returns a value for `FormData.append`, or `null` when the file does not exist. */
  getFileBlob: (fileName: string) => Promise<Blob | null>;
  /** Succeeds when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Reads a picked document of any size, a bounded piece at a time. */
  readChunks: (uri: string) => AsyncIterable<Uint8Array>;
  /** Writes a file for `ShareGateway.shareFile`, and returns its URI. */
  writeTemporaryText: (fileName: string, text: string | AsyncIterable<string>) => Promise<string>;
  /** Removes a downloaded image from the disk cache. Succeeds when it is not there. */
  deleteCachedImage: (url: string) => Promise<void>;
  /** Deletes exports, picked files, and cached images and responses. Saved files stay. */
  clearTemporaryFiles: () => Promise<void>;
}
