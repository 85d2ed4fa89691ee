import { getEarlyCheckDate } from './checklist';
import { STATUS_MESSAGES } from '../locales/statusMessages';
import { formatTimestamp } from '../utils/formatTime';

/** Returns "checked 8:12 AM", "last checked yesterday 8:05 AM", or null for a new item. */
export function describeCheckTime({ checkedAt, lastCheckedAt }, renderOptions) {
  const messages = STATUS_MESSAGES[renderOptions.language];
  if (checkedAt) return messages.checked(formatTimestamp(checkedAt, renderOptions));
  if (lastCheckedAt) return messages.lastChecked(formatTimestamp(lastCheckedAt, renderOptions));
  return null;
}

/** Returns "8:13 AM" for an 'allChecked' summary, or "8:12 AM – 1:12 PM" after an early check. */
export function describeCompletionTime(checklist, renderOptions) {
  return [getEarlyCheckDate(checklist), checklist.completedAt]
    .filter(Boolean)
    .map((date) => formatTimestamp(date, renderOptions))
    .join(' – ');
}
