import * as fc from 'fast-check';

import { WIDGET_SIZES_BY_KIND } from '../../src/core/widgets/widgetModel';

const MINUTE_MS = 60 * 1000;

const itemId = fc.constantFrom('door', 'gas', 'parcel');
const counterId = fc.constantFrom('water', 'tea');
const direction = fc.constantFrom(1, -1);
const name = fc.oneof(
  fc.constantFrom('Front door', 'Back door', '가스', ' ', '🔑'.repeat(30), 'a'.repeat(31)),
  fc.string({ unit: 'binary' }),
);
const itemFields = {
  itemId,
  name,
  repeat: fc.boolean(),
  manualIconKey: fc.constantFrom(null, 'window'),
};

export const returnDelayArbitrary = fc.constantFrom('now', '5m', '30m', '1h', 'nextDay');

function buildStepArbitrary(weight, types, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constantFrom(...types), ...fields }) };
}

// The constants land on the exact instants of returns and expiries, or set the clock back.
const offsetMs = fc.oneof(
  fc
    .constantFrom(3, 5, 30, 60, 360, 1440, -60, -61, -600, -1440)
    .map((minutes) => minutes * MINUTE_MS),
  fc.integer({ min: 1, max: 600 * MINUTE_MS }),
);

/** A command, a 'stepClock' by `offsetMs`, or an 'undo' of the last item command. */
export const stepArbitrary = fc.oneof(
  buildStepArbitrary(12, ['checkItem'], { itemId, isFromWidget: fc.boolean() }),
  buildStepArbitrary(8, ['stepClock'], { offsetMs }),
  buildStepArbitrary(3, ['addItem', 'updateItem'], itemFields),
  buildStepArbitrary(3, ['uncheckItem', 'deleteItem', 'moveItem'], { itemId, offset: direction }),
  buildStepArbitrary(2, ['undo']),
  buildStepArbitrary(2, ['updateSettings'], {
    changes: fc.record({ returnDelay: returnDelayArbitrary }),
  }),
  buildStepArbitrary(2, ['restartCycle', 'clearHistory', 'advanceLockPage', 'advanceNextIndex']),
  buildStepArbitrary(2, ['stepParkingFloor', 'clearParkingFloor'], { direction }),
  buildStepArbitrary(1, ['addCounter', 'renameCounter', 'deleteCounter'], { counterId, name }),
  buildStepArbitrary(1, ['incrementCounter', 'decrementCounter', 'resetCounter'], { counterId }),
);

export const widgetConfigArbitrary = fc.constantFrom(
  ...Object.entries(WIDGET_SIZES_BY_KIND).flatMap(([kind, sizes]) =>
    sizes.map((size) => ({ kind, size, itemId: 'door', counterId: 'water' })),
  ),
);
