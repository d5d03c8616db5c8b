import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useIsPro} from '../auth/useIsPro';
import {useAppNavigation, type ProFeature} from '../navigation/routes';

/** Does at once what needs Pro, or else on coming back from the paywall with it. */
export const useWithPro = () => {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const waiting = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      if (isPro) {
        waiting.current?.();
      }
      waiting.current = undefined;
    }, [isPro]),
  );

  return (feature: ProFeature | null, action: () => void) => {
    if (isPro || !feature) {
      action();
    } else {
      waiting.current = action;
      navigation.navigate('Paywall', {feature});
    }
  };
};
