// The library builds LinearLayouts, not flexbox: a child does not stretch by itself, and `flex`
// shares only the space that is left after each child's own length.

export const FILL_PARENT = { width: 'match_parent', height: 'match_parent' };

/** Takes an equal share of the free width of a row. */
export const FLEX_WIDTH = { flex: 1, width: 0, height: 'match_parent' };

/** Takes an equal share of the free height of a column. */
export const FLEX_HEIGHT = { flex: 1, width: 'match_parent', height: 0 };

export const CENTERED = { alignItems: 'center', justifyContent: 'center' };

export const ROW = { flexDirection: 'row', alignItems: 'center' };
