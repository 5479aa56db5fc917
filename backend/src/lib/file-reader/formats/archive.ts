import { fstatSync } from 'node:fs';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { Refusal } from '../../errors';
import { tooLarge, unreadable } from '../problems';
import { readBytes } from '../scratch';

const MAX_PARTS = 10_000;
const MAX_DEPTH = 64;
const CHUNK_BYTES = 64 * 1024;
const MAX_TRAILING_BYTES = 1024 * 1024;
const END_RECORD = { signature: 'PK\x05\x06', length: 22 };
/** The parser holds a tag or a text whole, so this bounds its memory. A cell has at most 32,767 characters. */
const MAX_LENGTH_BETWEEN_TAGS = 1024 * 1024;

/** Names come without their namespace prefix. */
export interface XmlHandlers {
  open?: (name: string, attributes: Record<string, string>) => void;
  text?: (text: string) => void;
  close?: (name: string) => void;
}

export function damaged(detail: string): Refusal {
  return unreadable(`The file is not a sound XLSX workbook (${detail}). Save it again as XLSX or CSV UTF-8.`);
}

class FileBytes extends yauzl.RandomAccessReader {
  constructor(private readonly fd: number) {
    super();
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(chunksOf(this.fd, start, end), { objectMode: false });
  }
}

function* chunksOf(fd: number, start: number, end: number): Generator<Buffer> {
  for (let position = start; position < end; position += CHUNK_BYTES) {
    yield readBytes(fd, { position, length: Math.min(CHUNK_BYTES, end - position) });
  }
}

/** Web exports often have a line break or a page after the zip's last record. Spreadsheets pass over that, and yauzl does not. */
function zipLength(fd: number): number {
  const { size } = fstatSync(fd);
  const position = Math.max(0, size - MAX_TRAILING_BYTES);
  const tail = readBytes(fd, { position, length: size - position });
  const record = tail.lastIndexOf(END_RECORD.signature);
  const commentLength = tail.readUInt16LE(record + END_RECORD.length - 2);
  return Math.min(size, position + record + END_RECORD.length + commentLength);
}

/** The XML parts of a zip file, read as streams. */
export class Archive {
  private constructor(
    private readonly zip: yauzl.ZipFile,
    private readonly parts: Map<string, yauzl.Entry>,
  ) {}

  /** The stated sizes can be trusted: yauzl stops a part at the first byte beyond its own. */
  static async open(fd: number, maxUnpackedBytes: number): Promise<Archive> {
    const parts = new Map<string, yauzl.Entry>();
    let unpackedBytes = 0;
    try {
      const zip = await yauzl.fromRandomAccessReaderPromise(new FileBytes(fd), zipLength(fd), {
        autoClose: false,
      });
      if (zip.entryCount > MAX_PARTS) throw damaged('it has too many parts');
      for await (const entry of zip.eachEntry()) {
        unpackedBytes += entry.uncompressedSize;
        parts.set(entry.fileName.toLowerCase(), entry);
      }
      if (unpackedBytes <= maxUnpackedBytes) return new Archive(zip, parts);
    } catch (error) {
      throw error instanceof Refusal ? error : damaged('it is cut short or damaged');
    }
    throw tooLarge(`The workbook unpacks to more than ${maxUnpackedBytes / 2 ** 20} MB. Send it in parts.`);
  }

  async readXml(path: string, handlers: XmlHandlers): Promise<void> {
    const parser = new SaxesParser<{ position: false; xmlns?: false }>({ position: false });
    let depth = 0;
    let lengthSinceTag = 0;
    const local = (name: string): string => name.slice(name.indexOf(':') + 1);
    parser.on('opentag', (tag) => {
      if (++depth > MAX_DEPTH) throw damaged('its XML is nested too deeply');
      lengthSinceTag = 0;
      handlers.open?.(local(tag.name), tag.attributes);
    });
    parser.on('closetag', (tag) => {
      depth--;
      handlers.close?.(local(tag.name));
    });
    if (handlers.text) for (const event of ['text', 'cdata'] as const) parser.on(event, handlers.text);
    parser.on('error', () => {
      throw damaged('its XML is malformed');
    });
    for await (const chunk of this.#text(path)) {
      lengthSinceTag += chunk.length;
      if (lengthSinceTag > MAX_LENGTH_BETWEEN_TAGS) throw damaged('a value is longer than any cell');
      parser.write(chunk);
    }
    parser.close();
  }

  async *#text(path: string): AsyncGenerator<string> {
    const entry = this.parts.get(path.toLowerCase());
    if (!entry) throw damaged('a part that every workbook has is missing');
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let checksum = 0;
    try {
      const openPart = promisify<yauzl.Entry, Readable>(this.zip.openReadStream.bind(this.zip));
      for await (const bytes of await openPart(entry)) {
        checksum = crc32(bytes, checksum);
        yield decoder.decode(bytes, { stream: true });
      }
    } catch {
      throw damaged('a part cannot be unpacked');
    }
    // yauzl does not check this, and a flipped bit can unpack to another digit.
    if (checksum !== entry.crc32) throw damaged('a part is corrupted');
  }
}
