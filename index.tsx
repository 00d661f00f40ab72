import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { phone } from '@/services/device/phone';

import App from './App';

void preventAutoHideAsync();

registerRootComponent(() => <App device={phone} />);
