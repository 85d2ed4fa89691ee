/**
 * The functions that the iOS widgets and intents run in JavaScriptCore.
 *
 * Each export takes one request as JSON text and returns JSON text. Dates are milliseconds since
 * the epoch. A request is `{ device, snapshotText?, parameters }`, and `device` is
 * `{ now, languageTag, uses24HourClock }`. A thrown error reaches Swift as a failed read.
 */
import { sortItems } from './core/checklist';
import { applyWidgetCommand } from './core/commands';
import { createQuickAddCommand } from './core/quickAdd';
import * as voice from './core/voice';
import { createGalleryState, GALLERY_SELECTION } from './core/widgets/galleryState';
import {
  buildOpenAppModel,
  buildWidgetModel,
  buildWidgetTimeline,
} from './core/widgets/widgetModel';
import { encodeEntries, encodeModel } from './extension/nativeTimeline';
import {
  CHECKLIST_SCOPE,
  getCommandScope,
  getWidgetScope,
  parseScope,
  requireScope,
} from './extension/recordScopes';
import { resolveLanguage } from './locales/resolveLanguage';

function parseRequest(requestJson) {
  const { device, snapshotText, parameters } = JSON.parse(requestJson);
  const renderOptions = {
    now: new Date(device.now),
    language: resolveLanguage(device.languageTag),
    uses24HourClock: device.uses24HourClock,
  };
  return { snapshotText, parameters, renderOptions };
}

/** `nextSnapshotText` is null when there is nothing to write. */
function applyToSnapshot(snapshotText, command, { now }) {
  const { state, serializeState } = requireScope(snapshotText, getCommandScope(command));
  const { state: nextState, errorCode } = applyWidgetCommand(state, command, now);
  return { nextSnapshotText: nextState === state ? null : serializeState(nextState), errorCode };
}

/** Takes `{ commandJson }`. Returns `{ nextSnapshotText, result: { errorCode } }`. */
export function runCommand(requestJson) {
  const { snapshotText, parameters, renderOptions } = parseRequest(requestJson);
  const command = JSON.parse(parameters.commandJson);
  const { nextSnapshotText, errorCode } = applyToSnapshot(snapshotText, command, renderOptions);
  return JSON.stringify({ nextSnapshotText, result: { errorCode } });
}

/** Takes `{ itemId, name }`. Returns `{ nextSnapshotText, result: { reply, isNameEmpty } }`. */
export function addSpokenItem(requestJson) {
  const { snapshotText, parameters, renderOptions } = parseRequest(requestJson);
  const command = createQuickAddCommand(parameters.itemId, parameters.name);
  const { nextSnapshotText, errorCode } = applyToSnapshot(snapshotText, command, renderOptions);
  const reply = voice.describeAddResult(errorCode, command, renderOptions.language);
  const isNameEmpty = errorCode === 'nameEmpty';
  return JSON.stringify({ nextSnapshotText, result: { reply, isNameEmpty } });
}

/** Takes `{ itemId }`. Returns the spoken answer to "Did I check …?". */
export function describeItemStatus(requestJson) {
  const { snapshotText, parameters, renderOptions } = parseRequest(requestJson);
  const { state } = requireScope(snapshotText, CHECKLIST_SCOPE);
  return JSON.stringify(voice.describeItemStatus(state, parameters.itemId, renderOptions));
}

/** Takes `{ recordKind }`, 'items' or 'counters'. Returns `[{ id, name }]` in display order. */
export function listWidgetOptions(requestJson) {
  const { snapshotText, parameters } = parseRequest(requestJson);
  const state = parseScope(snapshotText, [parameters.recordKind])?.state;
  if (!state) return '[]';
  const records = parameters.recordKind === 'items' ? sortItems(state.items) : state.counters;
  return JSON.stringify(records.map(({ id, name }) => ({ id, name })));
}

/** Takes a `widgetConfig`. Returns `[{ date, model }]`: "Open Doorstep" without a snapshot. */
export function buildTimeline(requestJson) {
  const { snapshotText, parameters: widgetConfig, renderOptions } = parseRequest(requestJson);
  const state = parseScope(snapshotText, getWidgetScope(widgetConfig))?.state;
  const entries = state
    ? buildWidgetTimeline(state, widgetConfig, renderOptions)
    : [{ date: renderOptions.now, model: buildOpenAppModel(widgetConfig, renderOptions.language) }];
  return JSON.stringify(encodeEntries(entries));
}

/** Takes a `widgetConfig`. Returns the model that the widget gallery shows. */
export function buildGalleryModel(requestJson) {
  const { parameters: widgetConfig, renderOptions } = parseRequest(requestJson);
  const state = createGalleryState(renderOptions);
  const model = buildWidgetModel(state, { ...widgetConfig, ...GALLERY_SELECTION }, renderOptions);
  return JSON.stringify(encodeModel(model));
}
