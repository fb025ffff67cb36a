import * as v from 'valibot';
import { caseSchema, type RentCase } from '../../utils/case/caseSchema';
import type { Vault } from './createVault';
import type { Cipher } from './Cryptography';
import type { KeyValueStore } from './KeyValueStore';

const KEY_PREFIX = 'case:';
/** On Android, one value above 2 MB makes every read that includes it fail. */
const MAX_RECORD_LENGTH = 1_900_000;

export interface StoredCases {
  cases: RentCase[];
  /** Records that failed decryption or validation. They stay in storage untouched. */
  unreadableCaseIds: string[];
}

export interface CaseRepository {
  loadCases(): Promise<StoredCases>;
  saveCase(rentCase: RentCase): Promise<void>;
  deleteCase(caseId: string): Promise<void>;
}

async function decodeCase(cipher: Cipher, record: string): Promise<RentCase> {
  return v.parse(caseSchema, JSON.parse(await cipher.decryptText(record)));
}

/** Stores each case as one encrypted record. */
export function createCaseRepository(keyValueStore: KeyValueStore, vault: Vault): CaseRepository {
  return {
    async loadCases() {
      const storedCases: StoredCases = { cases: [], unreadableCaseIds: [] };
      const keys = (await keyValueStore.getKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      if (keys.length === 0) return storedCases;

      const [cipher, records] = await Promise.all([
        vault.getCipher(),
        keyValueStore.getValues(keys),
      ]);
      await Promise.all(
        keys.map(async (key, index) => {
          try {
            storedCases.cases.push(await decodeCase(cipher, records[index] ?? ''));
          } catch {
            storedCases.unreadableCaseIds.push(key.slice(KEY_PREFIX.length));
          }
        }),
      );
      return storedCases;
    },

    async saveCase(rentCase) {
      // Validated here too, so that a record which could not be read back never replaces a good one.
      const json = JSON.stringify(v.parse(caseSchema, rentCase));
      const cipher = await vault.getCipher();
      const record = await cipher.encryptText(json);
      if (record.length > MAX_RECORD_LENGTH) {
        throw new RangeError(`record.length=${record.length} exceeds ${MAX_RECORD_LENGTH}`);
      }
      await keyValueStore.setValue(KEY_PREFIX + rentCase.id, record);
    },

    deleteCase: (caseId) => keyValueStore.deleteValues([KEY_PREFIX + caseId]),
  };
}
