import { type Archive, damaged } from './archive';
import { BlockWriter, readBytes } from './scratch';

const STRINGS_PER_BLOCK = 256;
const CACHED_BLOCKS = 128;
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

/** A workbook's texts by index. A million references are a million texts, so they are kept on disk. */
export async function readSharedStrings(
  archive: Archive,
  path: string | undefined,
  scratchFd: number,
): Promise<(index: number) => string> {
  const store = new BlockWriter(scratchFd);
  const text = new CellText();
  let strings: string[] = [];
  if (path) {
    await archive.readXml(path, {
      open: (name) => text.enter(name),
      text: (part) => text.add(part),
      close: (name) => {
        text.leave(name);
        if (name !== 'si' || strings.push(text.take()) < STRINGS_PER_BLOCK) return;
        store.append(strings);
        strings = [];
      },
    });
  }
  store.append(strings);

  const cache = new Map<number, string[]>();
  return (index) => {
    const blockNumber = Math.floor(index / STRINGS_PER_BLOCK);
    const block = store.blocks[blockNumber];
    if (block && !cache.has(blockNumber)) {
      if (cache.size === CACHED_BLOCKS) cache.clear();
      cache.set(blockNumber, JSON.parse(readBytes(scratchFd, block).toString()));
    }
    const string = cache.get(blockNumber)?.[index % STRINGS_PER_BLOCK];
    if (string === undefined) throw damaged('a cell refers to a text that is missing');
    return string;
  };
}
