import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useAppNavigation} from '../../navigation/routes';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import Text from '../../ui/Text';

type Props = {
  hasTyped: boolean;
  /** Where going back leads when the form was opened from a list of candidates. */
  onStepBack?: () => void;
};

/** The header's arrow and Android's button; a swipe on iOS. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Asks before the form is left with something typed in it. */
const LeaveGuard = ({hasTyped, onStepBack}: Props) => {
  const {t} = useTranslation('listing', {keyPrefix: 'leave'});
  const navigation = useAppNavigation();
  const [asked, setAsked] = useState<NavigationAction>();
  const agreed = useRef<NavigationAction>(undefined);

  usePreventRemove(hasTyped || !!onStepBack, ({data: {action}}) => {
    const opensMatch = action.type === 'REPLACE';
    if (onStepBack && BACK_ACTIONS.includes(action.type)) {
      onStepBack();
    } else if (hasTyped && !opensMatch) {
      Keyboard.dismiss();
      setAsked(action);
    } else {
      navigation.dispatch(action);
    }
  });

  const handleStay = () => setAsked(undefined);

  const handleLeave = () => {
    agreed.current = asked;
    setAsked(undefined);
  };

  return (
    <BottomSheet
      title={t('title')}
      isVisible={!!asked}
      onClose={handleStay}
      onHidden={() => agreed.current && navigation.dispatch(agreed.current)}>
      <Text color="muted">{t('message')}</Text>
      <Button label={t('stay')} onPress={handleStay} />
      <Button variant="secondary" label={t('confirm')} onPress={handleLeave} />
    </BottomSheet>
  );
};

export default LeaveGuard;
