import { applyReturn } from './cycle';
import { describeRefusal } from './describeRefusal';
import { normalizeName } from './names';
import { VOICE_MESSAGES } from '../locales/voiceMessages';
import { formatTimePhrase } from '../utils/formatTime';
import { findById } from '../utils/records';

/** Returns the spoken reply to an `addItem` command whose result had `errorCode`. */
export function describeAddResult(errorCode, command, language) {
  const messages = VOICE_MESSAGES[language];
  if (errorCode === null) return messages.added(normalizeName(command.name));
  if (errorCode === 'nameEmpty') return messages.cancelled;
  return describeRefusal(errorCode, command, language);
}

/** Returns the spoken answer to "Did I check …?". */
export function describeItemStatus(state, itemId, renderOptions) {
  const messages = VOICE_MESSAGES[renderOptions.language];
  const item = findById(applyReturn(state, renderOptions.now).items, itemId);
  if (!item) return messages.unknownItem;
  if (item.checkedAt) {
    return messages.checked(item.name, formatTimePhrase(item.checkedAt, renderOptions));
  }
  if (!item.lastCheckedAt) return messages.notChecked(item.name);
  const lastCheck = messages.lastChecked(formatTimePhrase(item.lastCheckedAt, renderOptions));
  return `${messages.notChecked(item.name)} ${lastCheck}`;
}
