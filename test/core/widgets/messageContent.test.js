import { buildOpenAppModel } from '../../../src/core/widgets/widgetModel';
import { buildChecklistState, buildDate, checkItems } from '../../support/builders';
import { createModelBuilder } from '../../support/widgetModels';

describe.each([
  { kind: 'lockChecklist', size: 'rectangular' },
  { kind: 'homeChecklist', size: 'medium' },
  { kind: 'nextCheck', size: 'circular' },
])('$kind with no remaining item', (widgetConfig) => {
  const buildModel = createModelBuilder(widgetConfig);
  const state = checkItems(
    buildChecklistState([{ name: 'Parcel', repeat: false }]),
    ['parcel'],
    buildDate('23:30'),
  );

  test('shows "All checked ✓" with the completion time', () => {
    expect(buildModel(state, { now: buildDate('23:45') }).body).toMatchObject({
      title: 'All checked ✓',
      caption: '11:30 PM',
    });
  });

  test('adds the day to the completion time after midnight', () => {
    expect(buildModel(state, { now: buildDate('00:00', 1) }).body.caption).toBe(
      'yesterday 11:30 PM',
    );
  });

  test('shows Korean text on a Korean device', () => {
    expect(buildModel(state, { now: buildDate('23:45'), language: 'ko' }).body.title).toBe(
      '모두 확인 ✓',
    );
  });

  test('shows "Nothing to check yet" once no return is pending', () => {
    expect(buildModel(state, { now: buildDate('00:30', 1) }).body.title).toBe(
      'Nothing to check yet',
    );
  });
});

test('asks the user to open the app when there is no snapshot', () => {
  expect(buildOpenAppModel({ kind: 'parking', size: 'small' }, 'en').body.title).toBe(
    'Open Doorstep',
  );
});
