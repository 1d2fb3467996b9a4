export interface PickedFile {
  byteCount: number;
  /** Separate from picking, so that a caller can refuse a large file without loading it. */
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the app's temporary copy of a file that was not read. */
  discard: () => void;
}

export interface TextFile {
  name: string;
  content: string;
  mimeType: string;
  /** Apple's uniform type identifier. */
  uti: string;
}
