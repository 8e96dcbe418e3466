import { Dimensions } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

const TABLET_WINDOW = { width: 1280, height: 800, scale: 2, fontScale: 1 };

Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW });
