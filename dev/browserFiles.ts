import { decodeUtf8 } from '../src/services/files/decodeUtf8';
import type { FileService, PickedFile } from '../src/services/files/fileService';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readText: async () => decodeUtf8(await file.arrayBuffer()),
  };
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export function createBrowserFiles(): FileService {
  const objectUrls: string[] = [];

  return {
    async shareFile({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      objectUrls.push(link.href);
      link.click();
    },

    pickFile() {
      return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.addEventListener('cancel', () => resolve(undefined));
        input.addEventListener('change', () => {
          const file = input.files?.[0];
          resolve(file && toPickedFile(file));
        });
        input.click();
      });
    },

    async clearCache() {
      for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
    },
  };
}
