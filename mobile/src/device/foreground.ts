import { AppState } from 'react-native';

/** iOS is `inactive` under a permission prompt or the control centre; the app still shows. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function watchForeground(
  listener: (inForeground: boolean) => void,
): () => void {
  let inForeground = isInForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (inForeground !== isInForeground()) {
      inForeground = !inForeground;
      listener(inForeground);
    }
  });
  return () => subscription.remove();
}
