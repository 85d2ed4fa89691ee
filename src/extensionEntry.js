/**
 * Entry of the bundle that the iOS widgets and intents run in JavaScriptCore.
 *
 * Each export takes one request as JSON text and returns JSON text. Dates are milliseconds since
 * the epoch. A request is `{ device, snapshotText?, parameters }`, and `device` is
 * `{ now, languageTag, uses24HourClock }`. A thrown error reaches Swift as a failed read.
 */
import { sortItems } from './core/checklist';
import { applyWidgetCommand } from './core/commands';
import * as voice from './core/voice';
import { createGalleryState, GALLERY_SELECTION } from './core/widgets/galleryState';
import * as widgetModel from './core/widgets/widgetModel';
import { encodeEntries, encodeModel } from './extension/nativeTimeline';
import {
  CHECKLIST_SCOPE,
  getCommandScope,
  getWidgetScope,
  parseScope,
  requireScope,
} from './extension/recordScopes';
import { resolveLanguage } from './locales/resolveLanguage';

function createJsonFunction(handleRequest) {
  return (requestJson) => {
    const { device, snapshotText, parameters } = JSON.parse(requestJson);
    const renderOptions = {
      now: new Date(device.now),
      language: resolveLanguage(device.languageTag),
      uses24HourClock: device.uses24HourClock,
    };
    return JSON.stringify(handleRequest(parameters, renderOptions, snapshotText));
  };
}

/** `nextSnapshotText` is null when there is nothing to write. */
function applyToSnapshot(snapshotText, command, now) {
  const { state, serializeState } = requireScope(snapshotText, getCommandScope(command));
  const { state: nextState, errorCode } = applyWidgetCommand(state, command, now);
  return { nextSnapshotText: nextState === state ? null : serializeState(nextState), errorCode };
}

/** Returns `{ nextSnapshotText, result: { errorCode } }`. */
export const runCommand = createJsonFunction(({ commandJson }, { now }, snapshotText) => {
  const command = JSON.parse(commandJson);
  const { nextSnapshotText, errorCode } = applyToSnapshot(snapshotText, command, now);
  return { nextSnapshotText, result: { errorCode } };
});

/** Returns `{ nextSnapshotText, result: { reply, isNameEmpty } }`. */
export const addSpokenItem = createJsonFunction(
  ({ itemId, name }, { now, language }, snapshotText) => {
    const command = voice.createQuickAddCommand(itemId, name);
    const { nextSnapshotText, errorCode } = applyToSnapshot(snapshotText, command, now);
    const reply = voice.describeAddResult(errorCode, command, language);
    return { nextSnapshotText, result: { reply, isNameEmpty: errorCode === 'nameEmpty' } };
  },
);

/** Returns the spoken answer to "Did I check …?". */
export const describeItemStatus = createJsonFunction(({ itemId }, renderOptions, snapshotText) => {
  const { state } = requireScope(snapshotText, CHECKLIST_SCOPE);
  return voice.describeItemStatus(state, itemId, renderOptions);
});

/** Returns `[{ id, name }]` in display order for the `recordKind` 'items' or 'counters'. */
export const listWidgetOptions = createJsonFunction(({ recordKind }, _, snapshotText) => {
  const parsedScope = parseScope(snapshotText, [recordKind]);
  if (parsedScope === null) return [];
  const { items, counters } = parsedScope.state;
  const records = recordKind === 'items' ? sortItems(items) : counters;
  return records.map(({ id, name }) => ({ id, name }));
});

/** Returns `[{ date, model }]`. Only the app creates a snapshot, so without one it is asked for. */
export const buildTimeline = createJsonFunction((widgetConfig, renderOptions, snapshotText) => {
  const parsedScope = parseScope(snapshotText, getWidgetScope(widgetConfig));
  if (parsedScope === null) {
    const model = widgetModel.buildOpenAppModel(widgetConfig, renderOptions.language);
    return encodeEntries([{ date: renderOptions.now, model }]);
  }
  return encodeEntries(
    widgetModel.buildWidgetTimeline(parsedScope.state, widgetConfig, renderOptions),
  );
});

/** Returns the model that the widget gallery shows. */
export const buildGalleryModel = createJsonFunction((widgetConfig, renderOptions) => {
  const state = createGalleryState(renderOptions);
  const galleryConfig = { ...widgetConfig, ...GALLERY_SELECTION };
  return encodeModel(widgetModel.buildWidgetModel(state, galleryConfig, renderOptions));
});
