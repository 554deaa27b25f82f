export type SharedFile = { name: string; mimeType: 'text/csv' | 'application/json'; text: string };

/** The content is read on demand, so a caller can refuse an oversized file by `byteCount` alone. */
export type PickedFile = { name: string; byteCount: number; readText(): Promise<string> };

export interface FileService {
  /** Resolves when the share sheet closes. The platforms do not report a cancellation. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to `undefined` when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Deletes the app's copies of shared and picked files. */
  clearCache(): Promise<void>;
}
