export { ErrorScreen as ErrorBoundary } from '@/features/failure/error-screen';
export { RootLayout as default } from '@/features/shell/root-layout';
