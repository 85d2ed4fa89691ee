import { getChooserUrl } from '../core/chooserLinks';

// These two reach the task handler. The library handles OPEN_APP and OPEN_URI natively.
export const RUN_COMMAND_ACTION = 'RUN_COMMAND';
const REFRESH_ACTION = 'REFRESH';

/**
 * Returns the props that make a view the tap target of a model `element`. An element without an
 * action refreshes the widgets, because the alarm that redraws them can be late.
 */
export function getClickProps({ accessibilityLabel, command, url }) {
  if (command)
    return { accessibilityLabel, clickAction: RUN_COMMAND_ACTION, clickActionData: command };
  if (url) return { accessibilityLabel, clickAction: 'OPEN_URI', clickActionData: { uri: url } };
  return { accessibilityLabel, clickAction: REFRESH_ACTION };
}

/** Returns the click props of the area of a widget that no item or button covers. */
export function getBodyClickProps({ body, kind, layout, status }, widgetId) {
  if (status === 'chooseItem' || status === 'chooseCounter') {
    return getClickProps({ ...body, url: getChooserUrl(kind, widgetId) });
  }
  // The body of the grid is its header, whose "+2 more" refers to items that only the app shows.
  if (status === 'openApp' || layout === 'iconGrid') {
    return { accessibilityLabel: body.accessibilityLabel, clickAction: 'OPEN_APP' };
  }
  return getClickProps(body);
}
