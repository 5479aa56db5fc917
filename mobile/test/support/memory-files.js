import { PathUtilities } from '../../../node_modules/expo-file-system/src/pathUtilities';

/** What java.net.URI, which Android's half of the library uses, refuses in a path. */
const ILLEGAL = /[ "<>[\\\]^`{|}]/;

/** The part of expo-file-system that the app uses. `files` holds the address of each file on the phone. */
export const files = new Set();
export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  constructor(...parts) {
    this.uri = PathUtilities.join(...parts);
    if (ILLEGAL.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn(async (_url, destination) => {
    files.add(destination.uri);
    return destination;
  });

  async move(destination) {
    files.delete(this.uri);
    files.add((this.uri = destination.uri));
  }
}

export class Directory extends Entry {
  #contents = () => [...files].filter((uri) => uri.startsWith(`${this.uri}/`));

  get exists() {
    return this.#contents().length > 0;
  }

  create() {}

  delete() {
    for (const uri of this.#contents()) files.delete(uri);
  }
}
