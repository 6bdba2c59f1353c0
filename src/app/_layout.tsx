export { RootLayout as default } from '@/features/startup/components/RootLayout';
export { RenderFailureScreen as ErrorBoundary } from '@/features/startup/components/RenderFailureScreen';

// Puts the tabs under a deep link, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
