/** Reads the bit fields of an H.264 NAL unit. Throws past its end. */
export class BitReader {
  private bitOffset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  readBits(bitCount: number): number {
    let value = 0;
    for (let index = 0; index < bitCount; index++, this.bitOffset++) {
      const byte = this.bytes[this.bitOffset >> 3];
      if (byte === undefined) throw new Error(`a NAL unit ends at bit ${this.bitOffset}`);
      value = value * 2 + ((byte >> (7 - (this.bitOffset & 7))) & 1);
    }
    return value;
  }

  readFlag(): boolean {
    return this.readBits(1) === 1;
  }

  /** Exp-Golomb, ue(v). */
  readUnsigned(): number {
    let zeroCount = 0;
    while (!this.readFlag()) zeroCount++;
    return 2 ** zeroCount - 1 + this.readBits(zeroCount);
  }

  /** Exp-Golomb, se(v). */
  readSigned(): number {
    const code = this.readUnsigned();
    return code % 2 === 1 ? (code + 1) / 2 : -code / 2;
  }

  /** Skips `valueCount` Exp-Golomb values, signed or not. */
  skipValues(valueCount: number): void {
    for (let index = 0; index < valueCount; index++) this.readUnsigned();
  }
}
