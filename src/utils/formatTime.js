import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import { TIME_MESSAGES } from '../locales/timeMessages';

// In this file `date` is a Date or an ISO string, and `renderOptions` is
// `{ now, language, uses24HourClock }`.

const DATE_LOCALES = { en: enUS, ko };
const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export function formatDate(date, patternKey, { language }) {
  return format(date, TIME_MESSAGES[language][patternKey], { locale: DATE_LOCALES[language] });
}

function getRelativeDayKey(date, now) {
  return RELATIVE_DAY_KEYS[differenceInCalendarDays(date, now)];
}

function formatWithTemplates(templatesKey, date, renderOptions) {
  const templates = TIME_MESSAGES[renderOptions.language][templatesKey];
  const time = formatClockTime(date, renderOptions);
  const dayKey = getRelativeDayKey(date, renderOptions.now);
  return dayKey
    ? templates[dayKey](time)
    : templates.otherDay(time, formatDate(date, 'shortDatePattern', renderOptions));
}

/** Returns "8:12 AM", "20:12" or "오전 8:12". */
export function formatClockTime(date, renderOptions) {
  const patternKey = renderOptions.uses24HourClock ? 'clock24Pattern' : 'clock12Pattern';
  return formatDate(date, patternKey, renderOptions);
}

/** Returns "8:12 AM" for today only, otherwise "yesterday 8:12 AM" or "Jan 4, 8:12 AM". */
export function formatTimestamp(date, renderOptions) {
  return formatWithTemplates('timestamp', date, renderOptions);
}

/** Returns a part of a sentence: "at 9:13 AM" or "tomorrow at 12:00 AM". */
export function formatTimePhrase(date, renderOptions) {
  return formatWithTemplates('phrase', date, renderOptions);
}

/** Returns a whole line: "Today at 8:13 AM". */
export function formatStandaloneTime(date, renderOptions) {
  return formatWithTemplates('standalone', date, renderOptions);
}

/** Returns "Today", "Yesterday" or "Wednesday, January 6". */
export function formatDayHeading(date, renderOptions) {
  const dayKey = getRelativeDayKey(date, renderOptions.now);
  return dayKey
    ? TIME_MESSAGES[renderOptions.language].dayHeading[dayKey]
    : formatDate(date, 'longDatePattern', renderOptions);
}
