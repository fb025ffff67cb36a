import { File } from 'expo-file-system';

/** Reads the plaintext file that a native module wrote to `uri`, then deletes it. */
export async function consumeCacheFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}
