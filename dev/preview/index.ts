import '@expo/metro-runtime';

import { startPreview } from './startPreview';

void startPreview();
