import { router } from 'expo-router';

/** Goes back, or to the Dashboard if a link or a push opened this screen first. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
