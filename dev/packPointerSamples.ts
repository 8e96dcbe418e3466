import { RAW_SAMPLE_BYTE_COUNT, type RawPointerSample } from '@/domain/input/rawPointerSample';

/** Packs `samples` as the Kotlin capture view does. An omitted field is zero. */
export function packPointerSamples(samples: readonly Partial<RawPointerSample>[]): Uint8Array {
  const batch = new Uint8Array(samples.length * RAW_SAMPLE_BYTE_COUNT);
  const view = new DataView(batch.buffer);
  samples.forEach((sample, index) => {
    const offset = index * RAW_SAMPLE_BYTE_COUNT;
    view.setFloat64(offset, sample.timeMs ?? 0);
    view.setUint8(offset + 8, sample.action ?? 0);
    view.setUint8(offset + 9, sample.toolType ?? 0);
    view.setUint8(offset + 10, sample.pointerId ?? 0);
    view.setUint8(offset + 11, sample.isCanceled ? 1 : 0);
    view.setUint32(offset + 12, sample.buttonState ?? 0);
    view.setFloat32(offset + 16, sample.xPx ?? 0);
    view.setFloat32(offset + 20, sample.yPx ?? 0);
    view.setFloat32(offset + 24, sample.pressure ?? 0);
    view.setFloat32(offset + 28, sample.tiltRad ?? 0);
    view.setFloat32(offset + 32, sample.orientationRad ?? 0);
    view.setFloat32(offset + 36, sample.touchMajorPx ?? 0);
    view.setFloat32(offset + 40, sample.horizontalScroll ?? 0);
    view.setFloat32(offset + 44, sample.verticalScroll ?? 0);
  });
  return batch;
}
