/** File contents by URI. */
export const disk = { files: new Map(), isFull: false };

export const Paths = { document: 'file:///files' };

/** The text operations of expo-file-system's `File`, as its Android module implements them. */
export class File {
  constructor(directory, name) {
    this.uri = `${directory}/${name}`;
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  async text() {
    if (!this.exists) throw new Error(`FileNotFoundException: ${this.uri}`);
    return disk.files.get(this.uri);
  }

  /** Truncates first, so a full disk leaves a partial file. */
  write(content) {
    disk.files.set(this.uri, disk.isFull ? content.slice(0, 10) : content);
    if (disk.isFull) throw new Error('ENOSPC');
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('DestinationAlreadyExistsException');
    disk.files.set(destination.uri, await this.text());
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`UnableToDeleteException: ${this.uri}`);
  }
}
