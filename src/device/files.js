import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfExists } from './deleteIfExists';

const getDirectory = (area) => new Directory(Paths[area], 'translations');
const getFile = (area, name) => new File(getDirectory(area), name);

/** @type {import('./types').AudioFiles} */
export const files = {
  async download({ url, headers, name, signal }) {
    getDirectory('cache').create({ idempotent: true });
    const file = getFile('cache', name);
    try {
      await File.downloadFileAsync(url, file, { headers, signal, idempotent: true });
    } catch (error) {
      // Android writes directly to the destination, so a failure leaves a partial file.
      deleteIfExists(file);
      throw error;
    }
  },

  async moveToDocuments(name) {
    const source = getFile('cache', name);
    // With `overwrite`, move() deletes the destination before it notices a missing source.
    if (!source.exists) throw new Error(`${name} is not in the cache`);
    getDirectory('document').create({ idempotent: true });
    await source.move(getFile('document', name), { overwrite: true });
  },

  remove: async (area, name) => deleteIfExists(getFile(area, name)),

  async list(area) {
    const directory = getDirectory(area);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async findUri(area, name) {
    const file = getFile(area, name);
    return file.exists ? file.uri : null;
  },
};
