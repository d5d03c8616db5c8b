import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';
import Badge from '../../../ui/Badge';

const ProLock = ({style}: Pick<ViewProps, 'style'>) => {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t('locked')} style={style}>
      <Badge label={t('pro')} tone="accent" icon="lock" />
    </View>
  );
};

export default ProLock;
