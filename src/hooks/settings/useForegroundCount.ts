import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Counts returns to the foreground. As a dependency, it repeats an effect at each return. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setForegroundCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);

  return foregroundCount;
}
