import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';

/** One of each widget, at a size in dp that a launcher gives its default cells. */
export const PLACED_WIDGETS = {
  lockChecklist: { widgetName: 'LockChecklist', widgetId: 1, width: 344, height: 92 },
  homeChecklist: { widgetName: 'HomeChecklist', widgetId: 2, width: 344, height: 200 },
  nextCheck: { widgetName: 'NextCheck', widgetId: 3, width: 164, height: 200 },
  singleItem: { widgetName: 'SingleItem', widgetId: 4, width: 164, height: 200 },
  parking: { widgetName: 'Parking', widgetId: 5, width: 164, height: 200 },
  counter: { widgetName: 'Counter', widgetId: 6, width: 164, height: 200 },
};

/**
 * Stands for the launcher and the alarm manager. `draws` lists `{ widgetId, light, dark }`, the
 * trees that the library would hand to native code, and `refreshDate` is the pending alarm.
 */
export function createFakeWidgetHost(widgetInfos = Object.values(PLACED_WIDGETS)) {
  const widgetHost = {
    draws: [],
    refreshDate: null,

    async getWidgetInfo(widgetName) {
      return widgetInfos.filter((widgetInfo) => widgetInfo.widgetName === widgetName);
    },

    async requestWidgetUpdateById({ widgetId, renderWidget }) {
      const { light, dark } = renderWidget(widgetInfos.find((info) => info.widgetId === widgetId));
      widgetHost.draws.push({
        widgetId,
        light: buildWidgetTree(light),
        dark: buildWidgetTree(dark),
      });
    },

    async scheduleRefresh(date) {
      widgetHost.refreshDate = date;
    },
  };
  return widgetHost;
}
