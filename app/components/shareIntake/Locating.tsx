import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import Spinner from '../../ui/Spinner';
import Text from '../../ui/Text';

type Props = {isLoadingTown: boolean};

const Locating = ({isLoadingTown}: Props) => {
  const {t} = useTranslation('listing');
  return (
    <View role="status" style={styles.state}>
      <Spinner size="large" />
      <Text variant="heading" style={styles.title}>
        {t('locating')}
      </Text>
      <Text color="muted" style={styles.message}>
        {t(isLoadingTown ? 'loadingTown' : 'comparing')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  title: {marginTop: space.sm},
  message: {textAlign: 'center'},
});

export default Locating;
