import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['functions/test/**/*.test.ts'],
    // Without it, the Google client libraries probe the cloud metadata server.
    env: { METADATA_SERVER_DETECTION: 'none' },
    // The Firestore emulator resolves transaction contention by lock timeouts of several seconds.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
