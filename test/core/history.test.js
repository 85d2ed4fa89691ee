import { groupHistoryByDay } from '../../src/core/history';
import {
  applyCommands,
  buildChecklistState,
  buildDate,
  buildNumberedNames,
  checkItems,
  NOW,
} from '../support/builders';
import { listNames } from '../support/selectors';

function buildEntry(name, date = NOW) {
  return { itemId: name.toLowerCase(), name, iconKey: 'star', checkedAt: date.toISOString() };
}

function checkParcel(history) {
  const state = buildChecklistState([{ name: 'Parcel', repeat: false }]);
  return checkItems({ ...state, history }, ['parcel']);
}

test('keeps the check of a one-time item after its deletion', () => {
  expect(checkParcel([]).history).toEqual([
    { itemId: 'parcel', name: 'Parcel', iconKey: 'package', checkedAt: '2027-01-08T13:12:00.000Z' },
  ]);
});

test('keeps the newest 200 entries', () => {
  const names = buildNumberedNames('Item', 200);
  const { history } = checkParcel(names.map((name) => buildEntry(name)));

  expect(listNames(history)).toEqual([...names.slice(1), 'Parcel']);
});

test('drops entries older than 7 days', () => {
  const { history } = checkParcel([
    buildEntry('Door', buildDate('08:11', -7)),
    buildEntry('Gas', buildDate('08:12', -7)),
  ]);

  expect(listNames(history)).toEqual(['Gas', 'Parcel']);
});

test('clears the history and nothing else', () => {
  const state = checkItems(buildChecklistState(['Door']), ['door']);

  expect(applyCommands(state, [{ type: 'clearHistory' }])).toEqual({ ...state, history: [] });
});

describe('groupHistoryByDay', () => {
  test('groups by local day with the newest first', () => {
    const history = [
      buildEntry('Door', buildDate('23:59', -1)),
      buildEntry('Light', buildDate('08:00')),
      buildEntry('Gas', buildDate('00:00')),
    ];

    expect(groupHistoryByDay(history, NOW)).toMatchObject([
      { day: buildDate('00:00'), entries: [{ name: 'Light' }, { name: 'Gas' }] },
      { day: buildDate('00:00', -1), entries: [{ name: 'Door' }] },
    ]);
  });

  test('omits a stored entry that has since passed 7 days', () => {
    expect(groupHistoryByDay([buildEntry('Door')], buildDate('08:13', 7))).toEqual([]);
  });

  test('does not reorder the stored history', () => {
    const history = [buildEntry('Door', buildDate('08:00')), buildEntry('Gas')];
    groupHistoryByDay(history, NOW);

    expect(listNames(history)).toEqual(['Door', 'Gas']);
  });
});
