import type {KeyValueStorage, SecretStorage} from '../../lib/Platform/system';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** Makes `setItem` reject. */
  isFull = false;

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.items.get(key) ?? null]),
    );
  }

  async setItem(key: string, value: string) {
    if (this.isFull) {
      throw new Error(`Cannot write ${key}: the database or disk is full`);
    }
    this.items.set(key, value);
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.items.delete(key));
  }
}

export class FakeSecretStorage implements SecretStorage {
  secret: string | null = null;

  async getSecret() {
    return this.secret;
  }

  async setSecret(secret: string) {
    this.secret = secret;
  }

  async clearSecret() {
    this.secret = null;
  }
}
