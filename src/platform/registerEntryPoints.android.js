import { AppRegistry } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { registerAppRoot } from './registerAppRoot';
import { createWidgetTaskHandler } from '../androidWidgets/createWidgetTaskHandler';
import WIDGET_PROVIDERS from '../androidWidgets/widgetProviders.json';
import QuickAddRoot from '../QuickAddRoot';
import WidgetChooserRoot from '../WidgetChooserRoot';

// Must equal the result of getMainComponentName in QuickAddActivity.kt.
const QUICK_ADD_COMPONENT_NAME = 'quickAdd';

/** Registers the roots of the three activities and the widget task, all on one `store`. */
export function registerEntryPoints(store, adapters) {
  function QuickAddActivityRoot() {
    return <QuickAddRoot store={store} adapters={adapters} onClose={adapters.closeQuickAdd} />;
  }

  function ConfigurationActivityRoot({ widgetInfo, setResult }) {
    return (
      <WidgetChooserRoot
        store={store}
        adapters={adapters}
        widgetKind={WIDGET_PROVIDERS[widgetInfo.widgetName].kind}
        widgetId={widgetInfo.widgetId}
        onSaved={() => setResult('ok')}
        onCancel={() => setResult('cancel')}
      />
    );
  }

  registerAppRoot(store, adapters);
  AppRegistry.registerComponent(QUICK_ADD_COMPONENT_NAME, () => QuickAddActivityRoot);
  registerWidgetConfigurationScreen(ConfigurationActivityRoot);
  registerWidgetTaskHandler(createWidgetTaskHandler(store, adapters));
}
