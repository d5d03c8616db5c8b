import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {colors, type ColorName} from '../styles/tokens';

type Props = {size?: 'small' | 'large'; color?: ColorName};

const Spinner = ({size = 'small', color = 'accent'}: Props) => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      size={size}
      color={colors[color]}
      aria-label={t('loading')}
    />
  );
};

export default Spinner;
