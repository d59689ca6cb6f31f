import type { ExpoConfig } from 'expo/config';

import { expo } from '../../mobile/app.json';

// Expo Go and the browser ignore the native settings of mobile/app.json, so those are left out.
const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  updates: expo.updates,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', lang: 'it' },
};

export default config;
