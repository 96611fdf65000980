import {test as base, expect} from '@playwright/test';
import {createInstance, type TFunction} from 'i18next';
import {en} from '../../src/i18n/en';
import {ko} from '../../src/i18n/ko';

// Chromium itself logs every request that a test makes fail.
const NETWORK_FAILURE_MESSAGE =
  /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend<{t: TFunction; consoleCheck: void}>({
  /** Translates a key into the language of the test's `locale`. */
  t: async ({locale}, provide) => {
    await provide(
      await createInstance().init({
        resources: {ko: {translation: ko}, en: {translation: en}},
        lng: locale,
        interpolation: {escapeValue: false},
        showSupportNotice: false,
      }),
    );
  },

  consoleCheck: [
    async ({page}, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', error => problems.push(error.message));
      page.on('console', message => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_FAILURE_MESSAGE.test(message.text())) {
          problems.push(message.text());
        }
      });
      await runTest();
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
