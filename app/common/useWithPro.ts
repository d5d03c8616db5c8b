import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useIsPro} from '../auth/useIsPro';
import {useAppNavigation, type ProFeature} from '../navigation/routes';

/** Does at once what needs Pro, or else on coming back from the paywall with it. */
export const useWithPro = () => {
  const navigation = useAppNavigation();
  // Rendering on focus reads Pro afresh: the store's own notice can come a frame later.
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const waiting = useRef<() => void>(undefined);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (isPro) {
      waiting.current?.();
    }
    waiting.current = undefined;
  }, [isFocused, isPro]);

  return (feature: ProFeature | null, action: () => void) => {
    if (isPro || !feature) {
      action();
    } else {
      waiting.current = action;
      navigation.navigate('Paywall', {feature});
    }
  };
};
