import { LINK_PREFIX } from './links';

/** Any app can open a link, so React Navigation accepts only these parameter values. */
export const CHOOSER_PATH_PATTERN = 'choose/:widgetKind(singleItem|counter)/:widgetId(\\d+)';

export function getChooserUrl(widgetKind, widgetId) {
  return `${LINK_PREFIX}choose/${widgetKind}/${widgetId}`;
}
