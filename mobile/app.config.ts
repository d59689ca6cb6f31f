import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

function validateApiUrl(apiUrl = ''): void {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the server's https:// URL, got "${apiUrl}".`);
  }
}

/** expo-notifications adds the push entitlement, which local notifications do not need. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** `config` is the content of app.json. */
export default function buildConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  validateApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return removePushEntitlement(config);
}
