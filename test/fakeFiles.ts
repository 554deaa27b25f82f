import type { FileService, SharedFile } from '../src/services/files/fileService';

/** `byteCount` defaults to the UTF-8 length of `text`. */
type FakePickedFile = { name: string; text: string; byteCount?: number };

export type FakeFiles = FileService & {
  sharedFiles: SharedFile[];
  /** Sets the result of the next `pickFile` call only. `undefined` is a cancellation. */
  setNextPickedFile(file: FakePickedFile | undefined): void;
  failNextShare(): void;
};

export function createFakeFiles(): FakeFiles {
  const sharedFiles: SharedFile[] = [];
  let nextPickedFile: FakePickedFile | undefined;
  let shouldFailNextShare = false;

  return {
    sharedFiles,

    setNextPickedFile(file) {
      nextPickedFile = file;
    },

    failNextShare() {
      shouldFailNextShare = true;
    },

    async shareFile(file) {
      if (shouldFailNextShare) {
        shouldFailNextShare = false;
        throw new Error(`shareFile failed for name=${file.name}`);
      }
      sharedFiles.push(file);
    },

    async pickFile() {
      if (nextPickedFile === undefined) return undefined;
      const { name, text, byteCount = Buffer.byteLength(text) } = nextPickedFile;
      nextPickedFile = undefined;
      return { name, byteCount, readText: async () => text };
    },

    async clearCache() {
      sharedFiles.length = 0;
    },
  };
}
