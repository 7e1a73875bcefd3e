import { useCallback } from 'react';

import { useServices, useSettings } from '../context';

/** Returns playHaptic(effect), which honors the haptics setting. effect is 'key', 'selection' or an answer's result. */
export default function useHaptics() {
  const { haptics } = useServices();
  const isEnabled = useSettings().settings.haptics;

  return useCallback(
    (effect) => {
      if (isEnabled) {
        haptics.play(effect);
      }
    },
    [haptics, isEnabled],
  );
}
