import { File, storedUris } from '../../test/nativeModules/expoFileSystem';
import { files } from './files';

jest.mock('expo-file-system', () => jest.requireActual('../../test/nativeModules/expoFileSystem'));

const name = 'turn.mp3';
const request = {
  url: 'https://api.twofold.test/turns/1/audio',
  headers: { 'X-Install-Id': 'install-id' },
  name,
  signal: new AbortController().signal,
};

beforeEach(() => storedUris.clear());

test('downloads into the cache, creating its directory', async () => {
  await files.download(request);

  await expect(files.findUri('cache', name)).resolves.toBe('file:///cache/translations/turn.mp3');
});

test('passes the headers and the signal to the native download', async () => {
  const { url, headers, signal } = request;

  await files.download(request);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(url, expect.any(File), {
    headers,
    signal,
    idempotent: true,
  });
});

test('deletes the partial file of a failed download', async () => {
  File.downloadFileAsync.mockImplementationOnce(async (url, destination) => {
    destination.create();
    throw new Error('connection reset');
  });

  await expect(files.download(request)).rejects.toThrow('connection reset');

  await expect(files.list('cache')).resolves.toEqual([]);
});

test('moves a file from the cache to the documents', async () => {
  await files.download(request);

  await files.moveToDocuments(name);

  await expect(files.list('cache')).resolves.toEqual([]);
  await expect(files.list('document')).resolves.toEqual([name]);
});

test('keeps the saved file when it is moved a second time', async () => {
  await files.download(request);
  await files.moveToDocuments(name);

  await expect(files.moveToDocuments(name)).rejects.toThrow('not in the cache');

  await expect(files.list('document')).resolves.toEqual([name]);
});

test('finds no URI for a removed file', async () => {
  await files.download(request);

  await files.remove('cache', name);

  await expect(files.findUri('cache', name)).resolves.toBeNull();
});

test('ignores the removal of a missing file', async () => {
  await expect(files.remove('document', name)).resolves.toBeUndefined();
});

test('lists no files before the directory exists', async () => {
  await expect(files.list('document')).resolves.toEqual([]);
});
