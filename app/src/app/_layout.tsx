export { RootLayout as default, CrashScreen as ErrorBoundary } from '../screens/shell/root-layout';

// Puts the tabs under a screen that a link opens, so that going back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };
