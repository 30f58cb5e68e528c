/** Tracks file names only. A file's URI is `file:///<area>/<name>`. */
export function createTestFiles() {
  const namesByArea = { cache: new Set(), document: new Set() };
  return {
    download: jest.fn(async ({ name, signal }) => {
      if (signal?.aborted) throw new Error(`The download of ${name} was aborted`);
      namesByArea.cache.add(name);
    }),
    moveToDocuments: jest.fn(async (name) => {
      if (!namesByArea.cache.delete(name)) throw new Error(`${name} is not in the cache`);
      namesByArea.document.add(name);
    }),
    remove: jest.fn(async (area, name) => {
      namesByArea[area].delete(name);
    }),
    list: jest.fn(async (area) => [...namesByArea[area]]),
    findUri: jest.fn(async (area, name) =>
      namesByArea[area].has(name) ? `file:///${area}/${name}` : null,
    ),
    addFile(area, name) {
      namesByArea[area].add(name);
    },
  };
}
