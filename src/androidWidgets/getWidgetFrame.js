import WIDGET_PROVIDERS from './widgetProviders.json';

const MAX_SCALE = 1.25;

// A layout is written for `baseWidth` × `baseHeight` dp, and is legible down to `minScale` of that.
const SMALL = { size: 'small', baseWidth: 158, baseHeight: 158, minScale: 0.78 };
const CIRCULAR = { size: 'circular', baseWidth: 64, baseHeight: 64 };

/** Largest first. The last variant has no `minScale`, so it always fits. */
const VARIANTS_BY_KIND = {
  lockChecklist: [{ size: 'rectangular', baseWidth: 300, baseHeight: 64 }],
  homeChecklist: [
    { size: 'large', baseWidth: 280, baseHeight: 330, minScale: 0.85 },
    { size: 'medium', baseWidth: 320, baseHeight: 146 },
  ],
  nextCheck: [SMALL, CIRCULAR],
  singleItem: [SMALL, CIRCULAR],
  parking: [SMALL, { size: 'rectangular', baseWidth: 156, baseHeight: 64 }],
  counter: [SMALL, CIRCULAR],
};

function fitVariant({ size, baseWidth, baseHeight }, widgetInfo) {
  // A launcher may report 0 for either dimension.
  const width = widgetInfo.width || baseWidth;
  const height = widgetInfo.height || baseHeight;
  const scale = Math.min(width / baseWidth, height / baseHeight, MAX_SCALE);
  return { size, scale, width: width / scale, height: height / scale };
}

/**
 * Returns `{ kind, size, scale, width, height }` for the library's `widgetInfo`. Cell sizes differ
 * between launchers, so the views work in layout units of `scale` dp, as `width` and `height` do.
 */
export function getWidgetFrame(widgetInfo) {
  const { kind } = WIDGET_PROVIDERS[widgetInfo.widgetName];
  const variant = VARIANTS_BY_KIND[kind].find(
    ({ baseWidth, baseHeight, minScale = 0 }) =>
      widgetInfo.width >= baseWidth * minScale && widgetInfo.height >= baseHeight * minScale,
  );
  return { kind, ...fitVariant(variant, widgetInfo) };
}
