import { requireNativeModule } from 'expo';
import { getInitialURL } from 'expo-linking';
import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import { commonAdapters } from './commonAdapters';
import { addWidgetAdapters } from '../androidWidgets/addWidgetAdapters';
import WidgetChooserScreen from '../screens/WidgetChooserScreen';

export function createAdapters() {
  const nativeSharedStore = requireNativeModule('SharedStore');
  const nativeWidgetAlarm = requireNativeModule('WidgetAlarm');
  const nativeQuickAdd = requireNativeModule('QuickAdd');
  return addWidgetAdapters({
    ...commonAdapters,
    sharedStore: {
      readSnapshot: () => nativeSharedStore.readSnapshot(),
      replaceSnapshot: (expectedText, nextText) =>
        nativeSharedStore.replaceSnapshot(expectedText, nextText),
      // No other process writes: widget tasks and quick add share this runtime's store.
      subscribeToChanges: () => () => {},
    },
    widgetHost: {
      getWidgetInfo,
      requestWidgetUpdateById,
      scheduleRefresh: (date) => nativeWidgetAlarm.scheduleRefresh(date.getTime()),
    },
    WidgetChooserScreen,
    closeQuickAdd: () => nativeQuickAdd.finishActivity(),
    // The runtime outlives an activity, and getLinkingURL would replay its link in the next one.
    getInitialUrl: getInitialURL,
  });
}
