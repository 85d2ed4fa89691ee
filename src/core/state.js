export const RETURN_DELAYS = ['now', '5m', '30m', '1h', 'nextDay'];

export const APPEARANCES = ['system', 'light', 'dark'];

export const FIRST_WIDGET_PAGE = { lockPage: 0, nextIndex: 0 };

/** Returns the state of a fresh install. Each top-level key is one record kind. */
export function createInitialState() {
  return {
    items: [],
    cycle: { allDoneAt: null, returnAt: null },
    settings: { returnDelay: '1h', onboarded: false, appearance: 'system' },
    parking: { floor: null, updatedAt: null },
    counters: [],
    widgetPage: FIRST_WIDGET_PAGE,
    history: [],
  };
}

export const RECORD_KINDS = Object.keys(createInitialState());
