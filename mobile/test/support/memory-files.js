/** The part of expo-file-system that the app uses. `files` holds the address of each file on the phone. */
export const files = new Set();
export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn(async (_url, destination) => {
    files.add(destination.uri);
    return destination;
  });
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
