import {
  getButton,
  getNameField,
  getRow,
  longPressRow,
  openPreview,
  swipeRowLeft,
} from './preview';
import * as states from './screenStates';
import { ANDROID_HELP_MESSAGES } from '../../src/locales/androidHelpMessages';
import { CHECKLIST_MESSAGES } from '../../src/locales/checklistMessages';
import { COMMON_MESSAGES } from '../../src/locales/commonMessages';
import { COUNTER_MESSAGES } from '../../src/locales/counterMessages';
import { GUIDE_MESSAGES } from '../../src/locales/guideMessages';
import { HISTORY_MESSAGES } from '../../src/locales/historyMessages';
import { IOS_HELP_MESSAGES } from '../../src/locales/iosHelpMessages';
import { ITEM_FORM_MESSAGES } from '../../src/locales/itemFormMessages';
import { buildDate } from '../support/builders';

const ANDROID_PATH = '/?os=android';

function createTypingStep(text) {
  return (page) => getNameField(page).fill(text);
}

function failWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated full disk');
    };
  });
}

/**
 * Returns every screen, dialog and state by name, as `{ buildState?, path?, now?, steps? }`.
 * A step is the name of a button to press, or a function of the page.
 */
export function listScenarios(language) {
  const { screenTitles, save, close } = COMMON_MESSAGES[language];
  const { History, Counters, Settings, About, Licenses, ErrorLog } = screenTitles;
  const counterMessages = COUNTER_MESSAGES[language];
  const { next } = GUIDE_MESSAGES[language];
  const { items, counters } = states.buildSampleState(language);
  const renameCounter = new RegExp(`^${counterMessages.renameLabel(counters[0].name)}`);
  const checkFirstRow = (page) => getRow(page, items[0].name).click();
  const waitForRows = (page) => getRow(page, items[0].name).waitFor();
  const dismissDialog = (page) => page.getByRole('dialog').getByRole('button').click();
  const freshInstall = { buildState: () => undefined };

  function listHelpScenarios(platformName, messageTable) {
    return Object.entries(messageTable[language]).map(([topicKey, { title }]) => [
      `help-${platformName}-${topicKey}`,
      { path: `/?os=${platformName}`, steps: [Settings, title] },
    ]);
  }

  return Object.entries({
    'guide-1': freshInstall,
    'guide-2': { ...freshInstall, steps: [next] },
    'guide-3': { ...freshInstall, steps: [next, next] },
    'guide-4': { ...freshInstall, steps: [next, next, next] },
    'guide-3-android': { ...freshInstall, path: ANDROID_PATH, steps: [next, next] },
    'guide-4-android': { ...freshInstall, path: ANDROID_PATH, steps: [next, next, next] },
    checklist: {},
    'checklist-empty': { buildState: states.buildEmptyState },
    'checklist-starters': {
      buildState: states.buildEmptyState,
      steps: [CHECKLIST_MESSAGES[language].addStarterLabel(items[0].name)],
    },
    'checklist-one-item': { buildState: states.buildOneItemState, steps: [checkFirstRow] },
    'checklist-undo': { steps: [checkFirstRow] },
    'checklist-swiped': { steps: [(page) => swipeRowLeft(getRow(page, items[0].name))] },
    'checklist-completed': { buildState: states.buildCompletedState },
    'checklist-overnight': { buildState: states.buildOvernightState, now: buildDate('0:10') },
    'checklist-long-names': { buildState: states.buildLongNameState },
    'checklist-50-items': { buildState: states.buildLargeState },
    'form-add': { path: '/add' },
    'form-typed': { path: '/add', steps: [createTypingStep(items[1].name)] },
    'form-empty-name': { path: '/add', steps: [save] },
    'form-long-name': { path: '/add', steps: [createTypingStep('x'.repeat(31)), save] },
    'form-limit': {
      path: '/add',
      buildState: states.buildLargeState,
      steps: [createTypingStep(items[1].name), save],
    },
    'form-discard': { path: '/add', steps: [createTypingStep(items[1].name), close] },
    'form-edit': { steps: [(page) => longPressRow(getRow(page, items[0].name))] },
    'form-icon-picker': {
      path: '/add',
      steps: [createTypingStep(items[1].name), ITEM_FORM_MESSAGES[language].chooseIcon],
    },
    counters: { steps: [Counters] },
    'counters-empty': { buildState: states.buildEmptyState, steps: [Counters] },
    'counters-limits': { buildState: states.buildLongNameState, steps: [Counters] },
    'counters-add': { steps: [Counters, counterMessages.addCounter, save] },
    'counters-rename': { steps: [Counters, renameCounter] },
    'counters-delete': { steps: [Counters, renameCounter, counterMessages.deleteCounter] },
    'counters-reset': { steps: [Counters, counterMessages.resetLabel(counters[0].name)] },
    history: { steps: [History] },
    'history-empty': { buildState: states.buildEmptyState, steps: [History] },
    'history-long-names': { buildState: states.buildLongNameState, steps: [History] },
    'history-clear': { steps: [History, HISTORY_MESSAGES[language].clearHistory] },
    settings: { steps: [Settings] },
    'settings-about': { steps: [Settings, new RegExp(`^${About}`)] },
    'settings-licenses': { steps: [Settings, new RegExp(`^${About}`), Licenses] },
    'settings-empty-log': { steps: [Settings, new RegExp(`^${About}`), ErrorLog] },
    'android-quick-add': { path: '/?root=quickAdd', steps: [createTypingStep(items[1].name)] },
    'android-quick-add-limit': {
      path: '/?root=quickAdd',
      buildState: states.buildLargeState,
      steps: [createTypingStep(items[1].name), save],
    },
    'android-choose-item': { path: '/?root=chooseItem' },
    'android-choose-item-empty': { path: '/?root=chooseItem', buildState: states.buildEmptyState },
    'android-choose-counter': { path: '/?root=chooseCounter' },
    'android-choose-counter-empty': {
      path: '/?root=chooseCounter',
      buildState: states.buildEmptyState,
    },
    'error-log': {
      buildState: states.buildDamagedState,
      steps: [dismissDialog, Settings, new RegExp(`^${About}`), ErrorLog],
    },
    'error-skipped-record': { buildState: states.buildDamagedState },
    'error-load': { buildState: states.buildNewerVersionState },
    'error-save': { steps: [waitForRows, failWrites, checkFirstRow] },
  }).concat(
    listHelpScenarios('ios', IOS_HELP_MESSAGES),
    listHelpScenarios('android', ANDROID_HELP_MESSAGES),
  );
}

export async function openScenario(page, scenario, language) {
  const { buildState = states.buildSampleState, steps = [], ...previewOptions } = scenario;
  const animationTimeMs = 500;

  await openPreview(page, { state: buildState(language), ...previewOptions });
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : getButton(page, step).click());
  }
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(animationTimeMs);
}
