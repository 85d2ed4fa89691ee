import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './src/App';
import { createAdapters } from './src/platform/createAdapters';
import { createAppStore } from './src/store/createAppStore';

const adapters = createAdapters();
const store = createAppStore(adapters);

preventAutoHideAsync();
registerRootComponent(() => <App store={store} adapters={adapters} />);
