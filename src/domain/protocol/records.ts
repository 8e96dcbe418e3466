import { createDataView } from './bytes';
import { TAG_BYTE_COUNT } from './constants';
import { createViolation } from './linkError';

/** ASCII "SPNE". */
const PREAMBLE_MAGIC = 0x53504e45;
const PREAMBLE_BYTE_COUNT = 6;
const LENGTH_BYTE_COUNT = 2;

export function encodePreamble(protocolVersion: number): Uint8Array {
  const preamble = new Uint8Array(PREAMBLE_BYTE_COUNT);
  const view = createDataView(preamble);
  view.setUint32(0, PREAMBLE_MAGIC);
  view.setUint16(4, protocolVersion);
  return preamble;
}

/** Prefixes `body`, of at most 65,535 bytes, with its length. */
export function encodeRecord(body: Uint8Array): Uint8Array {
  const record = new Uint8Array(LENGTH_BYTE_COUNT + body.length);
  record[0] = body.length >> 8;
  record[1] = body.length & 0xff;
  record.set(body, LENGTH_BYTE_COUNT);
  return record;
}

interface RecordListener {
  onPreamble(protocolVersion: number): void;
  onRecord(body: Uint8Array): void;
}

/** Splits a byte stream into its preamble and records. Each byte is copied at most once. */
export class RecordParser {
  private field: 'preamble' | 'length' | 'body' = 'preamble';
  private fieldByteCount = PREAMBLE_BYTE_COUNT;
  /** Collects a field that spans chunks. */
  private partialField: Uint8Array | null = null;
  private filledByteCount = 0;

  constructor(private readonly listener: RecordListener) {}

  /** Throws a `LinkError` for a wrong magic or a record that cannot hold a tag. */
  pushChunk(chunk: Uint8Array): void {
    let offset = 0;
    while (offset < chunk.length) {
      const part = chunk.subarray(offset, offset + this.fieldByteCount - this.filledByteCount);
      offset += part.length;
      if (part.length === this.fieldByteCount) this.parseField(part);
      else this.collectPart(part);
    }
  }

  private collectPart(part: Uint8Array): void {
    const bytes = (this.partialField ??= new Uint8Array(this.fieldByteCount));
    bytes.set(part, this.filledByteCount);
    this.filledByteCount += part.length;
    if (this.filledByteCount < this.fieldByteCount) return;
    this.partialField = null;
    this.filledByteCount = 0;
    this.parseField(bytes);
  }

  private parseField(bytes: Uint8Array): void {
    const field = this.field;
    if (field === 'length') {
      this.field = 'body';
      this.fieldByteCount = decodeRecordLength(bytes);
      return;
    }
    this.field = 'length';
    this.fieldByteCount = LENGTH_BYTE_COUNT;
    if (field === 'preamble') this.listener.onPreamble(decodePreamble(bytes));
    else this.listener.onRecord(bytes);
  }
}

function decodePreamble(bytes: Uint8Array): number {
  const view = createDataView(bytes);
  if (view.getUint32(0) !== PREAMBLE_MAGIC) {
    throw createViolation('the preamble does not start with "SPNE"');
  }
  return view.getUint16(4);
}

function decodeRecordLength(bytes: Uint8Array): number {
  const length = createDataView(bytes).getUint16(0);
  if (length < TAG_BYTE_COUNT) {
    throw createViolation(`record length ${length} is below the minimum of ${TAG_BYTE_COUNT}`);
  }
  return length;
}
