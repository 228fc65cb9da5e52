import { AppState } from 'react-native';

/** Reports at once, and then each change. iOS is `inactive` under its own prompts, which is still in front. */
export function watchForeground(onChange: (foreground: boolean) => void): () => void {
  let isInFront = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (isInFront === (state !== 'background')) return;
    isInFront = !isInFront;
    onChange(isInFront);
  });
  onChange(isInFront);
  return () => {
    subscription.remove();
  };
}
