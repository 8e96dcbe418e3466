import { spawn, spawnSync } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

import type { StreamConfig } from '@/domain/video/types';

/** In a framecrc line: stream index, dts, pts, duration, size, checksum. */
const PACKET_SIZE_COLUMN_INDEX = 4;

/** One ffmpeg process. Its first frame is its only key frame. */
export interface H264Encoder {
  /** Resolves to one Annex B access unit. Calls must not overlap. */
  encodePixels(rgbaPixels: Uint8Array): Promise<Uint8Array>;
  /** ffmpeg exits after the pending frame. */
  close(): void;
}

export function assertEncoderAvailable(): void {
  const { error, stdout } = spawnSync('ffmpeg', ['-hide_banner', '-encoders'], {
    encoding: 'utf8',
  });
  if (error) throw new Error('ffmpeg was not found on PATH. Install ffmpeg with libx264');
  if (!stdout.includes('libx264')) throw new Error('The ffmpeg on PATH has no libx264 encoder');
}

function createArguments({ widthPx, heightPx, fps }: StreamConfig): string[] {
  return [
    '-loglevel error -probesize 32',
    `-f rawvideo -pixel_format rgba -video_size ${widthPx}x${heightPx} -framerate ${fps} -i pipe:0`,
    '-map 0:v -vf scale=out_color_matrix=bt709,format=yuv420p',
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv',
    // zerolatency disables B-frames and lookahead, so each input frame is output at once.
    '-c:v libx264 -preset ultrafast -tune zerolatency -crf 20',
    '-x264-params keyint=infinite:scenecut=0',
    // Annex B does not mark the end of a frame, so a second output lists the packet sizes.
    '-f tee [f=h264:flush_packets=1]pipe:1|[f=framecrc:flush_packets=1]pipe:3',
  ].flatMap((line) => line.split(' '));
}

export function createH264Encoder(config: StreamConfig): H264Encoder {
  const ffmpeg = spawn('ffmpeg', createArguments(config), {
    stdio: ['pipe', 'pipe', 'inherit', 'pipe'],
  });
  const pixelInput = ffmpeg.stdio[0] as Writable;
  const videoOutput = ffmpeg.stdio[1] as Readable;
  const packetListOutput = ffmpeg.stdio[3] as Readable;

  let pendingFrame: { resolve(data: Uint8Array): void; reject(error: Error): void } | null = null;
  let chunks: Buffer[] = [];
  let expectedByteCount: number | null = null;
  let failure: Error | null = null;

  function resolveCompleteFrame(): void {
    if (chunks.reduce((sum, chunk) => sum + chunk.length, 0) !== expectedByteCount) return;
    pendingFrame?.resolve(new Uint8Array(Buffer.concat(chunks)));
    pendingFrame = null;
    chunks = [];
    expectedByteCount = null;
  }

  function handleFailure(error: Error): void {
    failure ??= error;
    pendingFrame?.reject(failure);
  }

  videoOutput.on('data', (chunk: Buffer) => {
    chunks.push(chunk);
    resolveCompleteFrame();
  });
  createInterface(packetListOutput).on('line', (line) => {
    if (line.startsWith('#')) return;
    expectedByteCount = Number(line.split(',')[PACKET_SIZE_COLUMN_INDEX]);
    resolveCompleteFrame();
  });
  pixelInput.on('error', handleFailure);
  ffmpeg.on('error', handleFailure);
  ffmpeg.on('close', (exitCode, signal) =>
    handleFailure(new Error(`ffmpeg exited with ${signal ?? `code ${exitCode}`}`)),
  );

  return {
    encodePixels: (rgbaPixels) =>
      new Promise((resolve, reject) => {
        if (failure) return reject(failure);
        pendingFrame = { resolve, reject };
        pixelInput.write(rgbaPixels);
      }),
    close: () => pixelInput.end(),
  };
}
