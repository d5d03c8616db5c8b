import type {Coverage} from '@lopin/domain/searchAnswer';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/tokens';
import Spinner from '../../../ui/Spinner';
import Text from '../../../ui/Text';

type Props = {coverage: Coverage};

const Progress = ({coverage: {ready, total, complete}}: Props) => {
  const {t} = useTranslation('search');
  return (
    <View style={styles.strip}>
      <Spinner color="info" />
      <Text variant="small" color="info" role="status" style={styles.text}>
        {complete
          ? t('notices.resolving')
          : t('notices.loading', {ready, total})}
      </Text>
      <View style={[styles.bar, {width: `${(100 * ready) / (total || 1)}%`}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.infoSoft,
  },
  text: {flex: 1},
  bar: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.info,
  },
});

export default Progress;
