import type { KeyStore, KeyValueStorage } from '@/domain/storage/types';

/** An in-memory stand-in for both AsyncStorage and the key store, with switches that make it fail. */
export class FakeStorage implements KeyValueStorage, KeyStore {
  readonly entries = new Map<string, string>();
  isReadFailing = false;
  isWriteFailing = false;

  async getAllKeys(): Promise<string[]> {
    this.assertReadable();
    return [...this.entries.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    this.assertReadable();
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable();
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable();
    this.entries.delete(key);
  }

  getSecret(alias: string): Promise<string | null> {
    return this.getItem(alias);
  }

  setSecret(alias: string, secret: string): Promise<void> {
    return this.setItem(alias, secret);
  }

  private assertReadable(): void {
    if (this.isReadFailing) throw new Error('Read failed because isReadFailing is true');
  }

  private assertWritable(): void {
    if (this.isWriteFailing) throw new Error('Write failed because isWriteFailing is true');
  }
}
