import type { ByteStream } from '@/domain/protocol/byteStream';

/** Returns `stream` with each write, and the close, delayed by `getDelayMs()`. Order is kept. */
export function delayWrites(stream: ByteStream, getDelayMs: () => number): ByteStream {
  const queue: { dueTimeMs: number; run(): void }[] = [];

  function runDueActions(): void {
    while (queue[0] && queue[0].dueTimeMs <= performance.now()) queue.shift()?.run();
    if (queue[0]) setTimeout(runDueActions, Math.ceil(queue[0].dueTimeMs - performance.now()));
  }

  function enqueueAction(run: () => void): void {
    queue.push({ dueTimeMs: performance.now() + getDelayMs(), run });
    if (queue.length === 1) runDueActions();
  }

  return {
    get pendingByteCount() {
      return stream.pendingByteCount;
    },
    on: (name, listener) => stream.on(name, listener),
    write: (bytes) => enqueueAction(() => stream.write(bytes)),
    close: (finalBytes) => enqueueAction(() => stream.close(finalBytes)),
  };
}
