import '../../global.css';

export { CrashScreen as ErrorBoundary } from '@/layouts/CrashScreen';
export { RootLayout as default } from '@/layouts/RootLayout';
