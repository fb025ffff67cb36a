import { withReleaseConfiguration } from '../../config/releaseConfiguration';
import { readReleaseConfiguration } from '../../src/services/device/readReleaseConfiguration';

const mockConstants = { expoConfig: null };
jest.mock('expo-constants', () => ({
  __esModule: true,
  get default() {
    return mockConstants;
  },
}));

const completeEnvironment = {
  SENKLI_OPERATOR_NAME: 'Muster Betrieb GmbH',
  SENKLI_OPERATOR_ADDRESS: 'Musterweg 1, 8000 Zürich',
  SENKLI_OPERATOR_EMAIL: 'operator@example.test',
  SENKLI_FUNCTIONS_URL: 'https://functions.example.test',
  GOOGLE_SERVICES_JSON: './google-services.json',
};

function createConfig(changes = {}) {
  return withReleaseConfiguration({ version: '1.2.3' }, { ...completeEnvironment, ...changes });
}

/** Runs the step that `expo prebuild` runs for `platform`. */
function runPrebuildStep(platform, changes) {
  const config = createConfig(changes);
  return config.mods[platform].dangerous({ ...config, modRequest: {} });
}

describe.each(['ios', 'android'])('an %s build', (platform) => {
  test('passes with all values', async () => {
    await expect(runPrebuildStep(platform)).resolves.toBeDefined();
  });

  test.each([
    ['SENKLI_OPERATOR_NAME', undefined],
    ['SENKLI_OPERATOR_NAME', '  '],
    ['SENKLI_OPERATOR_ADDRESS', undefined],
    ['SENKLI_OPERATOR_EMAIL', 'operator'],
    ['SENKLI_FUNCTIONS_URL', 'http://functions.example.test'],
    ['SENKLI_FUNCTIONS_URL', 'https://functions.example.test/'],
  ])('fails and names %s when it is %p', async (name, value) => {
    await expect(runPrebuildStep(platform, { [name]: value })).rejects.toThrow(name);
  });
});

test('only an Android build needs the Google services file', async () => {
  const changes = { GOOGLE_SERVICES_JSON: undefined };

  await expect(runPrebuildStep('android', changes)).rejects.toThrow('GOOGLE_SERVICES_JSON');
  await expect(runPrebuildStep('ios', changes)).resolves.toBeDefined();
});

test('the app reads the embedded values', () => {
  mockConstants.expoConfig = createConfig();

  expect(readReleaseConfiguration()).toEqual({
    functionsUrl: 'https://functions.example.test',
    releaseInfo: {
      version: '1.2.3',
      operatorName: 'Muster Betrieb GmbH',
      operatorAddress: 'Musterweg 1, 8000 Zürich',
      operatorEmail: 'operator@example.test',
    },
  });
});
