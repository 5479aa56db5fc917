import { type FileHandle, open, unlink } from 'node:fs/promises';
import { SHARED_STRINGS_END, sharedStringsStart, stringItem } from './xlsx-parts';

/** Enough for a column's branches, methods and statuses. The format allows any other text to be listed again. */
const REMEMBERED_IN_COLUMN = 500;
const PIECE_LENGTH = 48 * 1024;

/**
 * A workbook's table of text. iOS's preview shows only text that is in it, and leaves inline text blank.
 * It waits on disk until the sheets are written, so that a million references take no memory.
 */
export class SharedStrings {
  #count = 0;
  #unsaved = '';

  private constructor(private readonly file: FileHandle) {}

  /** The file loses its name at once, so not even a crash leaves it behind. */
  static async at(scratchPath: string): Promise<SharedStrings> {
    const file = await open(scratchPath, 'w+', 0o600);
    await unlink(scratchPath);
    return new SharedStrings(file);
  }

  /** Gives a function that lists a column's text, and gives its place in the table. */
  forColumn(): (text: string) => number {
    const places = new Map<string, number>();
    return (text) => {
      const known = places.get(text);
      if (known !== undefined) return known;
      if (places.size < REMEMBERED_IN_COLUMN) places.set(text, this.#count);
      this.#unsaved += stringItem(text);
      return this.#count++;
    };
  }

  async saveIfLong(): Promise<void> {
    if (this.#unsaved.length < PIECE_LENGTH) return;
    await this.file.appendFile(this.#unsaved);
    this.#unsaved = '';
  }

  async *xml(): AsyncGenerator<string | Buffer> {
    yield sharedStringsStart(this.#count);
    yield* this.file.createReadStream({ start: 0, autoClose: false });
    yield this.#unsaved + SHARED_STRINGS_END;
  }

  close(): Promise<void> {
    return this.file.close();
  }
}
