import { useEffect } from 'react';

import AppProviders from './components/AppProviders';
import QuickAddScreen from './screens/QuickAddScreen';

/** The React root of Android's lock-screen activity. It has no navigator and shows no notice. */
export default function QuickAddRoot({ store, adapters, onClose }) {
  // The screen does not wait for this load, which updates only its language and appearance.
  useEffect(() => {
    store.getState().loadSnapshot();
  }, [store]);

  return (
    <AppProviders store={store} adapters={adapters}>
      <QuickAddScreen onClose={onClose} />
    </AppProviders>
  );
}
