import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import type { AppServices } from '@/services/appServices';

// A conditional require keeps the phone's native modules from initializing in a browser.
const { setUpServices }: { setUpServices: () => AppServices } =
  Platform.OS === 'web' ? require('./browser/services') : require('./phoneServices');
const services = setUpServices();

registerRootComponent(() => createElement(App, { services }));
