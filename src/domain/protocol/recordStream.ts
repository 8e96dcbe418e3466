import { createSubscriptions, type Subscriptions } from '../subscriptions';

import type { ByteStream } from './byteStream';
import { LinkError } from './linkError';
import { encodeRecord, RecordParser } from './records';
import type { LinkFailure } from './types';

/** Any callback but `onFailure` may throw a `LinkError` to end the connection. */
interface RecordHandler {
  /** Called for each chunk, before its records. */
  onBytes?(): void;
  onPreamble?(protocolVersion: number): void;
  onRecord(body: Uint8Array): void;
  /** The stream is already closed. Called at most once, and not after `close`. */
  onFailure(failure: LinkFailure): void;
}

/** A connection as a sequence of records, for either peer. */
export class RecordStream {
  private isClosed = false;
  private readonly subscriptions: Subscriptions;
  private readonly parser = new RecordParser({
    onPreamble: (protocolVersion) => this.handler.onPreamble?.(protocolVersion),
    onRecord: (body) => {
      if (!this.isClosed) this.handler.onRecord(body);
    },
  });

  constructor(
    private readonly stream: ByteStream,
    private handler: RecordHandler,
  ) {
    this.subscriptions = createSubscriptions(
      stream.on('data', (chunk) => this.receiveChunk(chunk)),
      stream.on('close', () =>
        this.fail({ code: 'connectionLost', detail: 'the peer closed the stream' }),
      ),
    );
  }

  get pendingByteCount(): number {
    return this.stream.pendingByteCount;
  }

  /** Takes effect from the next record, even if that is in the current chunk. */
  setHandler(handler: RecordHandler): void {
    this.handler = handler;
  }

  writeRecord(body: Uint8Array): void {
    this.stream.write(encodeRecord(body));
  }

  close(finalRecordBody?: Uint8Array): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.subscriptions.clear();
    this.stream.close(finalRecordBody && encodeRecord(finalRecordBody));
  }

  private receiveChunk(chunk: Uint8Array): void {
    try {
      this.handler.onBytes?.();
      this.parser.pushChunk(chunk);
    } catch (error) {
      if (!(error instanceof LinkError)) throw error;
      this.fail(error.failure);
    }
  }

  private fail(failure: LinkFailure): void {
    if (this.isClosed) return;
    this.close();
    this.handler.onFailure(failure);
  }
}
