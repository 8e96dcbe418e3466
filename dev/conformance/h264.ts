import { BitReader } from './bitReader';

export const NAL_TYPES = { slice: 1, idrSlice: 5, sps: 7, pps: 8 };

/** Covers a parameter set or the start of a slice header. */
const HEADER_BYTE_COUNT = 512;
const B_SLICE_TYPE = 1;
const EXTENDED_ASPECT_RATIO = 255;
/** The profiles whose SPS has chroma format, bit depth and scaling fields. */
const HIGH_PROFILES = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];

export interface NalUnit {
  type: number;
  /** The first bytes after the NAL header, without emulation prevention bytes. */
  payload: Uint8Array;
}

/** Returns no units unless `data` begins with a start code. */
export function splitNalUnits(data: Uint8Array): NalUnit[] {
  const offsets: number[] = [];
  for (let index = data.indexOf(1); index >= 0; index = data.indexOf(1, index + 1)) {
    if (data[index - 1] === 0 && data[index - 2] === 0) offsets.push(index + 1);
  }
  if (data.findIndex((byte) => byte !== 0) + 1 !== offsets[0]) return [];
  return offsets.map((offset) => ({
    type: (data[offset] ?? 0) & 0x1f,
    payload: data
      .subarray(offset + 1, offset + HEADER_BYTE_COUNT)
      .filter(
        (byte, index, bytes) => byte !== 3 || bytes[index - 1] !== 0 || bytes[index - 2] !== 0,
      ),
  }));
}

export function isBSlice({ type, payload }: NalUnit): boolean {
  if (type !== NAL_TYPES.slice) return false;
  const reader = new BitReader(payload);
  reader.skipValues(1); // first_mb_in_slice
  return reader.readUnsigned() % 5 === B_SLICE_TYPE;
}

/** Returns `max_num_reorder_frames`, or null if `sps` does not declare it. Comments name the fields. */
export function readReorderFrameCount(sps: NalUnit): number | null {
  const reader = new BitReader(sps.payload);
  const profile = reader.readBits(8);
  reader.readBits(16); // constraint flags, level_idc
  reader.skipValues(1); // seq_parameter_set_id
  if (HIGH_PROFILES.includes(profile)) skipHighProfileFields(reader);
  reader.skipValues(1); // log2_max_frame_num_minus4
  skipPictureOrderFields(reader);
  reader.skipValues(1); // max_num_ref_frames
  reader.readFlag(); // gaps_in_frame_num_value_allowed_flag
  reader.skipValues(2); // width, height
  if (!reader.readFlag()) reader.readFlag(); // frame_mbs_only_flag, mb_adaptive_frame_field_flag
  reader.readFlag(); // direct_8x8_inference_flag
  if (reader.readFlag()) reader.skipValues(4); // frame cropping
  return reader.readFlag() ? readVuiReorderFrameCount(reader) : null;
}

function skipHighProfileFields(reader: BitReader): void {
  const isChroma444 = reader.readUnsigned() === 3;
  if (isChroma444) reader.readFlag(); // separate_colour_plane_flag
  reader.skipValues(2); // bit depths
  reader.readFlag(); // qpprime_y_zero_transform_bypass_flag
  if (!reader.readFlag()) return; // seq_scaling_matrix_present_flag
  for (let listIndex = 0; listIndex < (isChroma444 ? 12 : 8); listIndex++) {
    if (reader.readFlag()) skipScalingList(reader, listIndex < 6 ? 16 : 64);
  }
}

function skipScalingList(reader: BitReader, entryCount: number): void {
  let scale = 8;
  for (let index = 0; index < entryCount && scale !== 0; index++) {
    scale = (scale + reader.readSigned() + 256) % 256;
  }
}

function skipPictureOrderFields(reader: BitReader): void {
  const orderType = reader.readUnsigned();
  if (orderType === 0) reader.skipValues(1); // log2_max_pic_order_cnt_lsb_minus4
  if (orderType !== 1) return;
  reader.readFlag(); // delta_pic_order_always_zero_flag
  reader.skipValues(2); // offsets
  reader.skipValues(reader.readUnsigned()); // offset_for_ref_frame
}

function readVuiReorderFrameCount(reader: BitReader): number | null {
  if (reader.readFlag() && reader.readBits(8) === EXTENDED_ASPECT_RATIO) reader.readBits(32);
  if (reader.readFlag()) reader.readFlag(); // overscan
  if (reader.readFlag()) {
    reader.readBits(4); // video_format, video_full_range_flag
    if (reader.readFlag()) reader.readBits(24); // colour description
  }
  if (reader.readFlag()) reader.skipValues(2); // chroma location
  if (reader.readFlag()) reader.readBits(65); // timing
  const hasNalHrd = skipHrdParameters(reader);
  const hasVclHrd = skipHrdParameters(reader);
  if (hasNalHrd || hasVclHrd) reader.readFlag(); // low_delay_hrd_flag
  reader.readFlag(); // pic_struct_present_flag
  if (!reader.readFlag()) return null; // bitstream_restriction_flag
  reader.readFlag(); // motion_vectors_over_pic_boundaries_flag
  reader.skipValues(4); // size and motion vector limits
  return reader.readUnsigned();
}

/** Returns whether the parameters were present. */
function skipHrdParameters(reader: BitReader): boolean {
  if (!reader.readFlag()) return false;
  const bufferCount = reader.readUnsigned() + 1;
  reader.readBits(8); // scales
  for (let index = 0; index < bufferCount; index++) {
    reader.skipValues(2); // bit rate, buffer size
    reader.readFlag(); // cbr_flag
  }
  reader.readBits(20); // field lengths
  return true;
}
