import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { decodeUtf8 } from './decodeUtf8';
import type { FileService } from './fileService';

const EXPORT_DIRECTORY_NAME = 'Exports';

/** The cache subdirectory that expo-document-picker copies into, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export function createDeviceFiles(): FileService {
  return {
    async shareFile({ name, mimeType, text }) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      // The file outlives the share sheet: on Android, the receiving app may read it later.
      await shareAsync(file.uri, { mimeType });
    },

    async pickFile() {
      // No type filter: Android providers report CSV and JSON under many different MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (asset === undefined) return undefined;

      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        // On iOS, file.text() does not fix the encoding to UTF-8 and throws on invalid bytes.
        readText: async () => decodeUtf8(await file.bytes()),
      };
    },

    async clearCache() {
      for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) directory.delete();
      }
    },
  };
}
