import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createAndroidServices } from '@/services/androidServices';

import { FakeBilling } from '../fakeBilling';

// A development build cannot reach Google Play, so Pro is bought from the simulated store.
const services = { ...createAndroidServices(), billing: new FakeBilling() };

registerRootComponent(() => createElement(AppRoot, { services }));
