import type { FileStore } from '../../src/services/storage/FileStore';
import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';
import type { SecretStore } from '../../src/services/storage/SecretStore';

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  isDiskFull = false;

  async getKeys() {
    return [...this.values.keys()];
  }

  async getValues(keys: readonly string[]) {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async setValue(key: string, value: string) {
    if (this.isDiskFull) throw new Error(`No space left to write key=${key}`);
    this.values.set(key, value);
  }

  async deleteValues(keys: readonly string[]) {
    keys.forEach((key) => this.values.delete(key));
  }
}

export class FakeSecretStore implements SecretStore {
  readonly secrets = new Map<string, string>();

  async getSecret(name: string) {
    return this.secrets.get(name) ?? null;
  }

  async setSecret(name: string, value: string) {
    this.secrets.set(name, value);
  }

  async deleteSecret(name: string) {
    this.secrets.delete(name);
  }
}

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  readonly temporaryFiles = new Map<string, Uint8Array>();
  isDiskFull = false;
  private temporaryFileCount = 0;

  async writeFile(path: string, bytes: Uint8Array) {
    if (this.isDiskFull) throw new Error(`No space left to write path=${path}`);
    this.files.set(path, bytes);
  }

  async readFile(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`No file at path=${path}`);
    return bytes;
  }

  async listDirectory(path: string) {
    const names = [...this.files.keys()]
      .filter((filePath) => filePath.startsWith(`${path}/`))
      .map((filePath) => filePath.slice(path.length + 1).replace(/\/.*/, ''));
    return [...new Set(names)];
  }

  async deletePath(path: string) {
    for (const filePath of this.files.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) this.files.delete(filePath);
    }
  }

  async writeTemporaryFile(fileName: string, bytes: Uint8Array) {
    if (this.isDiskFull) throw new Error(`No space left to write fileName=${fileName}`);
    const uri = `file:///cache/${++this.temporaryFileCount}/${fileName}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  }

  async deleteTemporaryFile(uri: string) {
    this.temporaryFiles.delete(uri);
  }

  async deleteTemporaryFiles() {
    this.temporaryFiles.clear();
  }
}
