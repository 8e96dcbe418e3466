import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createAndroidServices } from '@/services/androidServices';

const services = createAndroidServices();

registerRootComponent(() => createElement(AppRoot, { services }));
