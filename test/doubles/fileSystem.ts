/** An in-memory expo-file-system, keyed by URI. It throws where the library throws. */
export const disk = { files: new Map(), directories: new Set(), openHandleCount: 0 };

export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };
export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

export function resetDisk() {
  Object.assign(disk, { files: new Map(), directories: new Set(), openHandleCount: 0 });
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  delete() {
    if (!this.exists) throw new Error(`Unable to delete ${this.uri}: it does not exist`);
    disk.directories.delete(this.uri);
    for (const uri of disk.files.keys())
      if (`${uri}/`.startsWith(`${this.uri}/`)) disk.files.delete(uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.directories.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...disk.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  bytesSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk.files.get(this.uri);
  }

  create({ overwrite } = {}) {
    if (!disk.directories.has(this.uri.replace(/\/[^/]*$/, '')))
      throw new Error(`The parent of ${this.uri} does not exist`);
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    disk.files.set(this.uri, Buffer.alloc(0));
  }

  async text() {
    return this.bytesSync().toString();
  }

  write(content, { append } = {}) {
    const bytes = typeof content === 'string' ? Buffer.from(content) : content;
    const previous = append ? this.bytesSync() : Buffer.alloc(0);
    const size = previous.length + bytes.length;
    // Doubling the capacity keeps a 100 MB download linear in time.
    if (!this.storage || this.storage.length < size)
      this.storage = Buffer.concat([previous], 2 * size);
    this.storage.set(bytes, previous.length);
    disk.files.set(this.uri, this.storage.subarray(0, size));
  }

  async copy(target, options) {
    target.create(options);
    target.write(this.bytesSync());
  }

  /** Also updates `uri`, as the library does. */
  async move(target, options) {
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }

  open(mode) {
    const bytes = this.bytesSync();
    disk.openHandleCount += 1;
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(bytes.subarray(this.offset, (this.offset += length)));
      },
      writeBytes(written) {
        if (mode === FileMode.ReadOnly)
          throw new Error('writeBytes on a handle with mode ReadOnly');
        bytes.set(written, this.offset);
      },
      close: () => void (disk.openHandleCount -= 1),
    };
  }
}
