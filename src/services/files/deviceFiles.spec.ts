import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from './deviceFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createDeviceFiles();

function createCacheFile(path: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function mockPickedBytes(bytes: number[]) {
  const { uri } = createCacheFile('DocumentPicker/copy.csv', new Uint8Array(bytes));
  const assets = [{ name: 'days.csv', uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
}

describe('shareFile', () => {
  it('shares the latest text under the given name', async () => {
    await files.shareFile({ name: 'days.csv', mimeType: 'text/csv', text: 'first export' });
    await files.shareFile({ name: 'days.csv', mimeType: 'text/csv', text: 'second' });

    const file = new File(Paths.cache, 'Exports/days.csv');
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'text/csv' });
    expect(await file.text()).toBe('second');
  });
});

describe('pickFile', () => {
  it('returns undefined when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeUndefined();
  });

  it('returns the original name and the size', async () => {
    mockPickedBytes([0x61, 0x62]);

    expect(await files.pickFile()).toMatchObject({ name: 'days.csv', byteCount: 2 });
  });

  it.each([
    ['retains a byte-order mark', [0xef, 0xbb, 0xbf, 0xc3, 0xa9], '\uFEFFé'],
    ['replaces invalid UTF-8', [0x61, 0xe9, 0x62], 'a\uFFFDb'],
  ])('%s when reading', async (_description, bytes, expectedText) => {
    mockPickedBytes(bytes);

    const file = await files.pickFile();

    expect(await file?.readText()).toBe(expectedText);
  });
});

describe('clearCache', () => {
  it('deletes exports and picker copies only', async () => {
    const paths = ['Exports/days.csv', 'DocumentPicker/copy.csv', 'font.ttf'];
    const cachedFiles = paths.map((path) => createCacheFile(path, 'content'));

    await files.clearCache();

    expect(cachedFiles.map((file) => file.exists)).toEqual([false, false, true]);
  });

  it('resolves when the directories do not exist', async () => {
    await files.clearCache();

    await expect(files.clearCache()).resolves.toBeUndefined();
  });
});
