const { withDangerousMod } = require('expo/config-plugins');
const v = require('valibot');

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('must not be empty'));

const commonEntries = {
  SENKLI_OPERATOR_NAME: textSchema,
  SENKLI_OPERATOR_ADDRESS: textSchema,
  SENKLI_OPERATOR_EMAIL: v.pipe(v.string(), v.trim(), v.email('must be an e-mail address')),
  SENKLI_FUNCTIONS_URL: v.pipe(
    v.string(),
    v.regex(/^https:\/\/\S+[^\s/]$/, 'must be an https URL without a trailing slash'),
  ),
};

const environmentSchemas = {
  ios: v.object(commonEntries, 'is not set'),
  // Without this file Android issues no push token.
  android: v.object({ ...commonEntries, GOOGLE_SERVICES_JSON: textSchema }, 'is not set'),
};

/** Throws an error that names each missing or malformed variable of `environment`. */
function assertReleaseEnvironment(environment, platform) {
  const { issues } = v.safeParse(environmentSchemas[platform], environment);
  if (!issues) return;
  const problems = issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(`Invalid release configuration: ${problems.join('; ')}. See docs/deployment.md.`);
}

/**
 * Adds the operator's details and the server's address from `environment` to `config`.
 * They are validated when a native project is generated, which every production build does.
 * Commands that only read the configuration, such as `eas init`, work without them.
 */
function withReleaseConfiguration(config, environment) {
  const createValidationMod = (platform) => [
    platform,
    (modConfig) => {
      assertReleaseEnvironment(environment, platform);
      return modConfig;
    },
  ];
  const releaseConfig = {
    ...config,
    android: { ...config.android, googleServicesFile: environment.GOOGLE_SERVICES_JSON },
    extra: {
      ...config.extra,
      functionsUrl: environment.SENKLI_FUNCTIONS_URL,
      operatorName: environment.SENKLI_OPERATOR_NAME,
      operatorAddress: environment.SENKLI_OPERATOR_ADDRESS,
      operatorEmail: environment.SENKLI_OPERATOR_EMAIL,
    },
  };
  // Unlike other mods, this kind does not run when EAS inspects the configuration locally.
  return withDangerousMod(
    withDangerousMod(releaseConfig, createValidationMod('ios')),
    createValidationMod('android'),
  );
}

module.exports = { withReleaseConfiguration };
