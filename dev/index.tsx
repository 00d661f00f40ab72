import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Device } from '@/services/device/Device';
import { phone } from '@/services/device/phone';

import App from '../App';
import { browserChoices, browserDevice } from './browser';
import { devDevice } from './devDevice';
import { menuChoices } from './phoneMenu';

const prepared: Promise<Device> =
  Platform.OS === 'web'
    ? devDevice(browserDevice, browserChoices())
    : menuChoices().then((choices) => devDevice(phone, choices));

function DevApp(): ReactNode {
  const [device, setDevice] = useState<Device>();
  useEffect(() => void prepared.then(setDevice), []);
  return device && <App device={device} />;
}

registerRootComponent(DevApp);
