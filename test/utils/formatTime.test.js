import {
  formatClockTime,
  formatDayHeading,
  formatStandaloneTime,
  formatTimePhrase,
  formatTimestamp,
} from '../../src/utils/formatTime';
import { buildDate, buildRenderOptions } from '../support/builders';

test.each([
  ['00:00', {}, '12:00 AM'],
  ['12:00', {}, '12:00 PM'],
  ['00:05', { uses24HourClock: true }, '00:05'],
  ['08:12', { language: 'ko' }, '오전 8:12'],
  ['12:00', { language: 'ko' }, '오후 12:00'],
  ['13:05', { language: 'ko', uses24HourClock: true }, '13:05'],
])('formats the clock time %s with %j as %s', (time, overrides, expectedText) => {
  expect(formatClockTime(buildDate(time), buildRenderOptions(overrides))).toBe(expectedText);
});

test.each([
  ['8:12 AM', formatTimestamp, 0, 'en'],
  ['yesterday 8:12 AM', formatTimestamp, -1, 'en'],
  ['Jan 6, 8:12 AM', formatTimestamp, -2, 'en'],
  ['Jan 8, 8:12 AM', formatTimestamp, -365, 'en'],
  ['어제 오전 8:12', formatTimestamp, -1, 'ko'],
  ['1월 4일 오전 8:12', formatTimestamp, -4, 'ko'],
  ['at 8:12 AM', formatTimePhrase, 0, 'en'],
  ['tomorrow at 8:12 AM', formatTimePhrase, 1, 'en'],
  ['on Jan 4 at 8:12 AM', formatTimePhrase, -4, 'en'],
  ['Today at 8:12 AM', formatStandaloneTime, 0, 'en'],
  ['Yesterday', formatDayHeading, -1, 'en'],
  ['Wednesday, January 6', formatDayHeading, -2, 'en'],
  ['1월 6일 수요일', formatDayHeading, -2, 'ko'],
])('gives "%s" from %p at the day offset %i', (expectedText, formatText, dayOffset, language) => {
  expect(formatText(buildDate('08:12', dayOffset), buildRenderOptions({ language }))).toBe(
    expectedText,
  );
});

test('says yesterday one minute after a time before midnight', () => {
  const renderOptions = buildRenderOptions({ now: buildDate('00:00') });

  expect(formatTimestamp(buildDate('23:59', -1), renderOptions)).toBe('yesterday 11:59 PM');
});

test('treats both ends of a 25-hour day as today', () => {
  const renderOptions = buildRenderOptions({ now: new Date('2027-11-07T23:50:00-05:00') });

  expect(formatTimestamp('2027-11-07T00:10:00-04:00', renderOptions)).toBe('12:10 AM');
});
