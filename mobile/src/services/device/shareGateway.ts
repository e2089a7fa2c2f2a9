export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Opens the share sheet. Both calls also resolve when the user cancels. */
export interface ShareGateway {
  shareFile: (file: SharedFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
