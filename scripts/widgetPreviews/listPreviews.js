import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';

import { getWidgetFrame } from '../../src/androidWidgets/getWidgetFrame';
import WidgetView from '../../src/androidWidgets/views/WidgetView';
import WIDGET_PROVIDERS from '../../src/androidWidgets/widgetProviders.json';
import { createGalleryState, GALLERY_SELECTION } from '../../src/core/widgets/galleryState';
import { buildWidgetModel } from '../../src/core/widgets/widgetModel';

const CELL_SIZE_DP = 79;
const PREVIEW_DATE = new Date(2027, 0, 8, 8, 12);

/** Returns `{ kind, width, height, tree }` for each widget at its default size. */
export function listPreviews(language) {
  const renderOptions = { now: PREVIEW_DATE, language, uses24HourClock: false };
  const state = createGalleryState(renderOptions);

  return Object.entries(WIDGET_PROVIDERS).map(([widgetName, { kind, cells }]) => {
    const [width, height] = cells.map((cellCount) => cellCount * CELL_SIZE_DP);
    const frame = getWidgetFrame({ widgetName, width, height });
    const widgetConfig = { kind, size: frame.size, ...GALLERY_SELECTION };
    const model = buildWidgetModel(state, widgetConfig, renderOptions);
    const tree = buildWidgetTree(<WidgetView model={model} frame={frame} colorScheme="light" />);
    return { kind, width, height, tree };
  });
}
