// An in-memory expo-file-system that throws where the native module does.

/** The URIs of the existing files and directories. */
export const storedUris = new Set();

export const Paths = { cache: 'file:///cache', document: 'file:///document' };

const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const listChildUris = (uri) => [...storedUris].filter((child) => getParentUri(child) === uri);

function assertExists(uri) {
  if (!storedUris.has(uri)) throw new Error(`${uri} does not exist`);
}

class FileSystemEntry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    this.name = this.uri.split('/').pop();
  }

  get exists() {
    return storedUris.has(this.uri);
  }

  delete() {
    assertExists(this.uri);
    [this.uri, ...listChildUris(this.uri)].forEach((uri) => storedUris.delete(uri));
  }
}

export class File extends FileSystemEntry {
  static downloadFileAsync = jest.fn(async (url, destination) => destination.create());

  create() {
    assertExists(getParentUri(this.uri));
    storedUris.add(this.uri);
  }

  async move(destination) {
    storedUris.delete(destination.uri);
    this.delete();
    destination.create();
  }
}

export class Directory extends FileSystemEntry {
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    storedUris.add(this.uri);
  }

  list() {
    assertExists(this.uri);
    return listChildUris(this.uri).map((uri) => new File(uri));
  }
}
