/**
 * A widget model holds everything that one widget draws, so that the SwiftUI, Android and preview
 * views contain no rule.
 *
 *   model    { kind, size, layout, status, colors, body: element, items: element[], buttons }
 *   status   'active', 'checked', 'allChecked', 'empty', 'chooseItem', 'chooseCounter', 'openApp'
 *   colors   { backgroundStart, backgroundEnd, text, secondaryText, accent, accentFill }
 *   buttons  { add?, page?, skip?, up?, down? }, each an element
 *   element  { accessibilityLabel, icon?, statusIcon?, overline?, title?, value?, caption?, badge?,
 *              command?, url? }; a tap runs `command` or opens `url`
 *   icon     { text, isSymbol, color, fillColor }; a symbol's `text` is drawn in the icon font
 *   color    { light, dark }
 *
 *   layout       sizes               draws
 *   iconRow      rectangular         items (icon, caption?), buttons.page?, buttons.add
 *   iconGrid     medium, large       body (title, badge?), buttons.add, items (icon, caption)
 *   compact      circular            body (icon?, statusIcon?, value?, title?, caption)
 *   nextCard     small               body (overline, icon, title), buttons.skip?
 *   itemCard     small               body (icon, statusIcon?, overline?, title, caption)
 *   counterCard  small               body (title, value, caption, badge)
 *   stepper      rectangular, small  body (overline, value, caption), buttons.up, buttons.down
 *   message      all                 body (icon, title, caption?), buttons.add?
 */
import { listTimelineDates } from '../changeDates';
import { summarizeChecklist } from '../checklist';
import { applyReturn } from '../cycle';
import { buildCounterContent } from './counter';
import { WIDGET_COLORS } from './elements';
import { buildHomeChecklistContent } from './homeChecklist';
import { buildLockChecklistContent } from './lockChecklist';
import { buildPromptContent } from './messageContent';
import { buildNextCheckContent } from './nextCheck';
import { buildParkingContent } from './parking';
import { buildSingleItemContent } from './singleItem';

export const WIDGET_SIZES_BY_KIND = {
  lockChecklist: ['rectangular'],
  homeChecklist: ['medium', 'large'],
  nextCheck: ['circular', 'small'],
  singleItem: ['circular', 'small'],
  parking: ['rectangular', 'small'],
  counter: ['circular', 'small'],
};

const CONTENT_BUILDERS = {
  lockChecklist: buildLockChecklistContent,
  homeChecklist: buildHomeChecklistContent,
  nextCheck: buildNextCheckContent,
  singleItem: buildSingleItemContent,
  parking: buildParkingContent,
  counter: buildCounterContent,
};

function createModel({ kind, size }, content) {
  return {
    kind,
    size,
    status: 'active',
    colors: WIDGET_COLORS,
    items: [],
    buttons: {},
    ...content,
  };
}

/**
 * `widgetConfig` is `{ kind, size, itemId?, counterId? }`.
 * `renderOptions` is `{ now, language, uses24HourClock }`.
 */
export function buildWidgetModel(storedState, widgetConfig, renderOptions) {
  const state = applyReturn(storedState, renderOptions.now);
  const context = { state, checklist: summarizeChecklist(state), widgetConfig, renderOptions };
  return createModel(widgetConfig, CONTENT_BUILDERS[widgetConfig.kind](context));
}

/** Returns the model of a widget that has neither a readable snapshot nor an earlier entry. */
export function buildOpenAppModel(widgetConfig, language) {
  return createModel(widgetConfig, buildPromptContent('openApp', language));
}

/** Returns `[{ date, model }]` for `renderOptions.now` and each later instant that can change it. */
export function buildWidgetTimeline(storedState, widgetConfig, renderOptions) {
  const { now } = renderOptions;
  const state = applyReturn(storedState, now);
  return [now, ...listTimelineDates(state, now)].map((date) => ({
    date,
    model: buildWidgetModel(state, widgetConfig, { ...renderOptions, now: date }),
  }));
}
