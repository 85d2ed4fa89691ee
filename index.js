import { preventAutoHideAsync } from 'expo-splash-screen';

import { createAdapters } from './src/platform/createAdapters';
import { registerEntryPoints } from './src/platform/registerEntryPoints';
import { createAppStore } from './src/store/createAppStore';

const adapters = createAdapters();
const store = createAppStore(adapters);

preventAutoHideAsync();
registerEntryPoints(store, adapters);
