import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppNavigation} from './routes';

/** Goes back once the screen's job is done and no other screen covers it. */
export const useLeaveWhen = (isDone: boolean) => {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDone && isFocused) {
      navigation.goBack();
    }
  }, [isDone, isFocused, navigation]);
};
