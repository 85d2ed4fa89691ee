import AppProviders from './components/AppProviders';
import LoadBoundary from './components/LoadBoundary';
import WidgetChooser from './components/widgetChooser/WidgetChooser';
import { useHardwareBack } from './hooks/useHardwareBack';

/** The React root of the activity that an Android launcher starts to configure a widget. */
export default function WidgetChooserRoot({ store, adapters, ...chooserProps }) {
  useHardwareBack(chooserProps.onCancel);
  return (
    <AppProviders store={store} adapters={adapters}>
      <LoadBoundary>
        <WidgetChooser {...chooserProps} />
      </LoadBoundary>
    </AppProviders>
  );
}
