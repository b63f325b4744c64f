import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { deviceServices } from './src/services/device';

preventAutoHideAsync();

registerRootComponent(() => <App services={deviceServices} />);
