// Fast Refresh in the browser needs this to be the first import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerRootComponent(DevApp);
