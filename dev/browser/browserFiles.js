const openArea = (area) => caches.open(`audio-${area}`);
const getKey = (name) => `/${name}`;

async function readFile(area, name) {
  return (await openArea(area)).match(getKey(name));
}

async function writeFile(area, name, response) {
  await (await openArea(area)).put(getKey(name), new Response(await response.blob()));
}

async function remove(area, name) {
  await (await openArea(area)).delete(getKey(name));
}

/**
 * Keeps audio in Cache Storage, which survives a reload.
 *
 * @type {import('../../src/device/types').AudioFiles}
 */
export const browserFiles = {
  async download({ url, headers, name, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    await writeFile('cache', name, response);
  },

  async moveToDocuments(name) {
    const response = await readFile('cache', name);
    if (!response) throw new Error(`${name} is not in the cache`);
    await writeFile('document', name, response);
    await remove('cache', name);
  },

  remove,

  async list(area) {
    const requests = await (await openArea(area)).keys();
    return requests.map(({ url }) => url.split('/').pop());
  },

  async findUri(area, name) {
    const response = await readFile(area, name);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
};
