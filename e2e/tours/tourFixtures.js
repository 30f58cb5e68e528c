import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { createInstance } from 'i18next';
import { locatePanes } from '../support/conversationActions';
import { expect, test as baseTest } from '../support/fixtures';
import { getButton, selectLanguage } from '../support/homeActions';
import { scaleText } from './scaleText';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERIOUS_IMPACTS = ['serious', 'critical'];

export { expect };

function loadTranslator(language) {
  const readJson = (file) => JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'src/i18n', file)));
  const namespaces = { pane: readJson(`pane/${language}.json`) };
  for (const name of ['app', 'history', 'purchases']) {
    namespaces[name] = readJson(`owner/${language}/${name}.json`);
  }
  const i18n = createInstance();
  i18n.init({ lng: language, defaultNS: 'app', resources: { [language]: namespaces } });
  return i18n.t;
}

/** Runs in the page. */
function waitForEntranceAnimations() {
  const isFinite = (animation) => animation.effect.getComputedTiming().endTime !== Infinity;
  const animations = document.getAnimations().filter(isFinite);
  return Promise.allSettled(animations.map((animation) => animation.finished));
}

/**
 * A tour walks through a screen's states and calls `inspectState` in each. `npm run test:e2e`
 * checks each state with axe, and `npm run capture:screenshots` writes its picture.
 */
export const test = baseTest.extend({
  inspection: ['accessibility', { option: true }],
  fontScale: [1, { option: true }],

  /** Finds controls by translation key, so that a tour runs in any of the owner's languages. */
  ui: async ({ page, phone, locale }, provide) => {
    const t = loadTranslator(new Intl.Locale(locale).language);
    const ui = {
      t,
      getButton: (key, values) => getButton(page, t(key, values)),
      getText: (key, values) =>
        page.getByText(t(key, values), { exact: true }).filter({ visible: true }),

      async openHome({ balanceSec, isSavingOn = false } = {}) {
        await phone.launchApp({ balanceSec });
        if (isSavingOn) await page.getByRole('switch').click();
        await ui.getButton('consent.agree').click();
        await expect(page.getByTestId('home-balance')).toBeVisible();
      },

      async openConversation({ langB, ...homeOptions }) {
        await ui.openHome(homeOptions);
        await selectLanguage(page, t('home.theySpeak'), langB);
        await ui.getButton('home.start').click();
        await expect(page.getByTestId('owner-pane')).toBeVisible();
        return locatePanes(page);
      },
    };
    await provide(ui);
  },

  inspectState: async ({ page, inspection, fontScale }, provide, testInfo) => {
    if (fontScale !== 1) await page.addInitScript(scaleText, fontScale);

    await provide(async (stateName, { disabledRuleIds = [] } = {}) => {
      await page.evaluate(waitForEntranceAnimations);
      if (inspection === 'screenshot') {
        const directory = path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name);
        await page.screenshot({ path: path.join(directory, `${stateName}.png`) });
        return;
      }
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .disableRules(disabledRuleIds)
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
      expect.soft(seriousViolations, `axe in state ${stateName}`).toEqual([]);
    });
  },
});
