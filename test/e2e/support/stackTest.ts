import { createI18n } from '../../../src/locales/createI18n';
import { TEST_DATE } from '../../fixtures/caseFixtures';
import { browserTest } from '../../support/browserTest';
import { stack } from './stack';

export { expect } from '@playwright/test';

/** Translates into English, the language of the browser in these tests. */
export const { t } = createI18n('en');

/** Each test starts on `TEST_DATE` with an empty device, an empty database and reset fakes. */
export const test = browserTest.extend({
  async context({ context }, provide) {
    await stack.reset(TEST_DATE);
    await provide(context);
  },
});
