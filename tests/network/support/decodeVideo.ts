import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { StreamConfig, VideoFrame } from '@/domain/video/types';

import type { Point } from '../../../dev/desktop/layout';

const RGB_BYTE_COUNT = 3;

async function pipeFrames(commandLine: string, frames: readonly VideoFrame[]): Promise<Buffer> {
  const [file, ...args] = commandLine.split(' ');
  const execution = promisify(execFile)(file!, args, { encoding: 'buffer', maxBuffer: Infinity });
  // ffprobe may exit before it has read every frame. A failure shows in the exit code.
  execution.child.stdin!.on('error', () => {}).end(Buffer.concat(frames.map(({ data }) => data)));
  const { stdout, stderr } = await execution;
  if (stderr.length > 0) throw new Error(`${file} reported: ${stderr}`);
  return stdout;
}

/** Decodes `frames`, failing on any decoder error, and returns a reader for the last picture. */
export async function decodeLastPicture(
  frames: readonly VideoFrame[],
  { widthPx, heightPx }: StreamConfig,
): Promise<(point: Point) => number[]> {
  const pixels = await pipeFrames(
    `ffmpeg -loglevel error -xerror -f h264 -i pipe:0 -vf trim=start_frame=${frames.length - 1},setpts=0 -frames:v 1 -f rawvideo -pix_fmt rgb24 pipe:1`,
    frames,
  );
  if (pixels.length !== widthPx * heightPx * RGB_BYTE_COUNT) {
    throw new Error(`${pixels.length} bytes are not one ${widthPx} x ${heightPx} RGB picture`);
  }
  return ({ x, y }) => {
    const offset = (Math.floor(y * heightPx) * widthPx + Math.floor(x * widthPx)) * RGB_BYTE_COUNT;
    return [...pixels.subarray(offset, offset + RGB_BYTE_COUNT)];
  };
}

/** Returns the type of each picture (I, P or B) and the reorder depth that the stream declares. */
export async function probeFrames(frames: readonly VideoFrame[]) {
  const output = await pipeFrames(
    'ffprobe -loglevel error -f h264 -show_entries frame=pict_type:stream=has_b_frames -of json pipe:0',
    frames,
  );
  const report: { frames: { pict_type: string }[]; streams: [{ has_b_frames: number }] } =
    JSON.parse(output.toString());
  return {
    pictureTypes: report.frames.map((frame) => frame.pict_type),
    reorderFrameCount: report.streams[0].has_b_frames,
  };
}
