import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/**
 * Calls `onClosed` when the screen leaves the stack, but not when Android
 * destroys the activity, which unmounts every screen without the user's intent.
 */
export function useOnScreenClosed(onClosed: () => void): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  // A layout effect is cleaned up before the navigator resets its state on unmount.
  useLayoutEffect(
    () => () => {
      if (!navigation.getState()?.routes.some(route => route.key === key)) {
        onClosed();
      }
    },
    [navigation, key, onClosed],
  );
}
