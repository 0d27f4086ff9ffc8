import { router } from 'expo-router';
import { Platform } from 'react-native';

/** On a phone a tab starts afresh; in a browser it joins the history, so that Back returns. */
export function openDestination(href: string): void {
  if (Platform.OS === 'web') return router.navigate(href);
  router.dismissTo(href);
}
