import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { deviceAdapters } from './src/device/deviceAdapters';

preventAutoHideAsync();

registerRootComponent(() => <App adapters={deviceAdapters} />);
