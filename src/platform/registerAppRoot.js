import { registerRootComponent } from 'expo';

import App from '../App';

export function registerAppRoot(store, adapters) {
  registerRootComponent(() => <App store={store} adapters={adapters} />);
}
