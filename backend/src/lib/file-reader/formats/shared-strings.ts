import { writeFileSync } from 'node:fs';
import { tooLarge } from '../problems';
import { readBytes } from '../scratch';
import { type Archive, damaged } from './archive';

const BYTES_IN_MEMORY = 64 * 2 ** 20;
const PAGE_BYTES = 4096;
const REMEMBERED_STRINGS = 10_000;
const MAX_STRINGS = 50_000_000;
/** Far more than any column accepts, so cutting a text here never turns a bad value into a good one. */
const MAX_TEXT_LENGTH = 512;

/** Gathers the text of one cell or shared string from its runs, leaving out phonetic hints. */
export class CellText {
  #text = '';
  #isInText = false;
  #isInHint = false;

  enter(name: string): void {
    if (name === 'rPh') this.#isInHint = true;
    this.#isInText = (name === 't' || name === 'v') && !this.#isInHint;
  }

  leave(name: string): void {
    if (name === 'rPh') this.#isInHint = false;
    this.#isInText = false;
  }

  add(text: string): void {
    if (this.#isInText && this.#text.length < MAX_TEXT_LENGTH) {
      this.#text = (this.#text + text).trimStart().slice(0, MAX_TEXT_LENGTH);
    }
  }

  take(): string {
    const text = this.#text;
    this.#text = '';
    // XML cannot hold control characters, so a workbook writes a carriage return as _x000D_.
    if (!text.includes('_x')) return text;
    return text.replace(/_x([\dA-F]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
  }
}

/** Texts by index, in any order. The last 64 MB are in memory, and any before them in a scratch file. */
class TextStore {
  readonly #memory = Buffer.allocUnsafe(BYTES_IN_MEMORY);
  #bytesOnDisk = 0;
  /** Where each text begins, and after them where the last one ends. */
  #starts = new Uint32Array(1024);
  #count = 0;
  #page: { position: number; bytes: Buffer } = { position: 0, bytes: Buffer.alloc(0) };

  constructor(private readonly fd: number) {}

  add(text: string): void {
    if (this.#count === MAX_STRINGS)
      throw tooLarge('The workbook has more texts than any table. Send it as CSV.');
    const start = this.#starts[this.#count] ?? 0;
    if (start - this.#bytesOnDisk + PAGE_BYTES > BYTES_IN_MEMORY) {
      writeFileSync(this.fd, this.#memory.subarray(0, start - this.#bytesOnDisk));
      this.#bytesOnDisk = start;
    }
    if (++this.#count === this.#starts.length) {
      const longer = new Uint32Array(2 * this.#count);
      longer.set(this.#starts);
      this.#starts = longer;
    }
    this.#starts[this.#count] = start + this.#memory.write(text, start - this.#bytesOnDisk);
  }

  at(index: number): string {
    const [start, end] = [this.#starts[index], this.#starts[index + 1]];
    if (index >= this.#count || start === undefined || end === undefined)
      throw damaged('a cell refers to a text that is missing');
    if (start >= this.#bytesOnDisk)
      return this.#memory.toString('utf8', start - this.#bytesOnDisk, end - this.#bytesOnDisk);
    if (start < this.#page.position || end > this.#page.position + this.#page.bytes.length) {
      this.#page = { position: start, bytes: readBytes(this.fd, { position: start, length: PAGE_BYTES }) };
    }
    return this.#page.bytes.toString('utf8', start - this.#page.position, end - this.#page.position);
  }
}

/** A workbook's texts by index. A million references are a million texts, so they are kept as bytes. */
export async function readSharedStrings(
  archive: Archive,
  path: string | undefined,
  scratchFd: number,
): Promise<(index: number) => string> {
  const store = new TextStore(scratchFd);
  const text = new CellText();
  if (path) {
    await archive.readXml(path, {
      open: (name) => text.enter(name),
      text: (part) => text.add(part),
      close: (name) => {
        text.leave(name);
        if (name === 'si') store.add(text.take());
      },
    });
  }
  // The first texts are the headings and the words that every row repeats.
  const first: string[] = [];
  return (index) => (index < REMEMBERED_STRINGS ? (first[index] ??= store.at(index)) : store.at(index));
}
