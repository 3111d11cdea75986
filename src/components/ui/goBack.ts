import { router } from 'expo-router';

/** A screen opened by a link has no history, and returns to the start instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
