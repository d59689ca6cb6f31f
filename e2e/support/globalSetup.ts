import { environment } from '../../dev/scripts/environment';
import { exportWebApp } from './webApp';

export default async function prepareWebApp(): Promise<void> {
  if (environment.SKIP_APP_EXPORT) return;
  console.log('Exporting the app to build/web. SKIP_APP_EXPORT=1 reuses the last export.');
  await exportWebApp();
}
