import { serializeSnapshot } from '../../src/core/snapshot';
import { buildItems, buildState, NOW } from '../support/builders';

/** Longer than the app's double-tap timeout, within which a second tap on one spot is ignored. */
const TAP_INTERVAL_MS = 350;
const LONG_PRESS_MS = 700;

/** Returns the browser storage of a preview whose clock reads `now`. `state` is optional. */
function buildPreviewStorage({ state, now = NOW }) {
  return {
    'preview.clockOffsetMs': String(now - Date.now()),
    ...(state && { 'preview.snapshot': serializeSnapshot(state) }),
  };
}

/** Opens the preview at `path`, as a fresh install unless `state` is given. A reload keeps data. */
export async function openPreview(page, { path = '/', ...device } = {}) {
  await page.addInitScript((values) => {
    if (localStorage.length === 0) Object.assign(localStorage, values);
  }, buildPreviewStorage(device));
  await page.goto(path);
}

/** `definitions` are the arguments of `buildItems`. */
export function openWithItems(page, ...definitions) {
  return openPreview(page, { state: buildState({ items: buildItems(...definitions) }) });
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Matches the row of `name` whatever time follows the name. */
export function getRow(page, name) {
  return page.getByRole('checkbox', { name: new RegExp(`^${name}(,|$)`) });
}

export function getNameField(page) {
  return page.getByRole('textbox', { name: /^(Name|이름)$/ });
}

/** Returns the previews of one widget in the device panel or in Help. */
export function getWidget(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export async function tapRow(page, name) {
  await getRow(page, name).click();
  await page.waitForTimeout(TAP_INTERVAL_MS);
}

export function longPressRow(row) {
  return row.click({ delay: LONG_PRESS_MS });
}

export async function swipeRowLeft(row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = row.page();
  await mouse.move(x + width - 40, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 200, y + height / 2, { steps: 4 });
  await mouse.up();
}
