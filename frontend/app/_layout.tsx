export { ErrorScreen as ErrorBoundary } from '../src/features/shell/screens/ErrorScreen';
export { RootLayout as default } from '../src/features/shell/screens/RootLayout';
