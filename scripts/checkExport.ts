import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTE_COUNT = 7_000_000;
const platforms = ['ios', 'android'];
/** Source map paths are relative to the project root and start with a slash. */
const forbiddenSourcePattern =
  /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$|\/node_modules\/(expo-dev-client|react-native-web)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function findProblems(platform: string, bundlePath: string): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  const problems = sources
    .filter((source) => forbiddenSourcePattern.test(source))
    .map((source) => `contains ${source}`);
  // With another path format, `forbiddenSourcePattern` would match nothing.
  if (!sources.includes('/index.ts')) problems.push('has no source named /index.ts');
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    problems.push(`has ${byteCount} bytes, expected at most ${MAX_BYTECODE_BYTE_COUNT}`);
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
const problems = platforms.flatMap((platform) => {
  const bundle = fileMetadata[platform]?.bundle;
  if (!bundle) return [`The export has no ${platform} bundle`];
  return findProblems(platform, path.join(OUTPUT_DIRECTORY, bundle));
});
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
