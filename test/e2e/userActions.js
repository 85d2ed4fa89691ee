import { getButton, getNameField, getWidget } from './preview';

/** Wide enough for the device panel. */
export const PANEL_VIEWPORT = { width: 1400, height: 1000 };

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page.getByRole('main'), name).click();
}

export function finishGuide(page) {
  return pressButtons(page, 'Next', 'Next', 'Next', 'Start');
}

export async function addItem(page, name) {
  await pressButtons(page, /^Add( item)?$/);
  await getNameField(page).fill(name);
  await pressButtons(page, 'Save');
}

export async function chooseReturnDelay(page, label) {
  await pressButtons(page, 'Settings');
  await page.getByRole('radio', { name: label }).click();
  await pressButtons(page, 'Back');
}

export function tapWidget(page, widgetName, buttonName) {
  return getButton(getWidget(page, widgetName), buttonName).first().click();
}

export async function checkOnLockScreen(page, ...itemNames) {
  for (const name of itemNames) await tapWidget(page, 'Lock checklist', `Check ${name}`);
}

export async function addByVoice(page, name) {
  await page.getByLabel('Spoken name').fill(name);
  await page.getByLabel('Spoken name').press('Enter');
}

/** Each of `steps` is the label of a clock control, such as '+5 min'. */
export async function advanceClock(page, ...steps) {
  for (const step of steps) await getButton(page, step).click();
}

export async function resetCounter(page, name) {
  await pressButtons(page, `Reset ${name}`);
  await getButton(page.getByRole('dialog'), 'Reset').click();
}
