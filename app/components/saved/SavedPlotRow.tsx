import type {SavedPlot} from '@lopin/domain/saved';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../navigation/routes';
import {colors, radius, space, TOUCH_TARGET} from '../../styles/tokens';
import Icon from '../../ui/Icon';
import Tap from '../../ui/Tap';
import Text from '../../ui/Text';
import {useCachedPlot} from '../plotSheet/useCachedPlot';
import PlotRow from './PlotRow';
import SwipeToDelete from './SwipeToDelete';
import {useSavedPlot} from './useSavedPlot';

type Props = {item: SavedPlot; onEditNote: () => void};

const SavedPlotRow = ({item: {plotRef, note, savedAt}, onEditNote}: Props) => {
  const {t} = useTranslation('saved');
  const navigation = useAppNavigation();
  const plot = useCachedPlot(plotRef);
  const {toggle, error, blockedReason} = useSavedPlot(plotRef);

  const handleOpen = () =>
    navigation.navigate('PlotSheet', {cadastralRef: plotRef});

  return (
    <SwipeToDelete onDelete={toggle} disabled={!!blockedReason} error={error}>
      {({deleteAction, unlessSwiping}) => (
        <View style={styles.item}>
          <PlotRow
            {...deleteAction}
            cadastralRef={plotRef}
            plot={plot}
            onPress={unlessSwiping(handleOpen)}
            instant={savedAt}
          />
          <Tap
            aria-label={note ? t('note.edit', {note}) : t('note.add')}
            onPress={unlessSwiping(onEditNote)}
            style={styles.note}>
            <Icon name="pencil-outline" size={18} color="muted" />
            <Text
              variant="small"
              color={note ? 'text' : 'muted'}
              numberOfLines={3}
              style={styles.noteText}>
              {note || t('note.add')}
            </Text>
          </Tap>
        </View>
      )}
    </SwipeToDelete>
  );
};

const styles = StyleSheet.create({
  item: {borderRadius: radius.card, backgroundColor: colors.fill},
  note: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
  },
  noteText: {flex: 1},
});

export default SavedPlotRow;
