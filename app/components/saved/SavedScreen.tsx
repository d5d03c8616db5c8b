import type {SavedPlot, SavedSearch} from '@lopin/domain/saved';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import Screen from '../../common/Screen';
import {useFailureText} from '../../i18n/useFailureText';
import type {ScreenProps} from '../../navigation/routes';
import {useIsOnline} from '../../redux/hooks';
import type {RecentPlot} from '../../redux/recentSlice';
import {space} from '../../styles/tokens';
import Banner from '../../ui/Banner';
import Segments from '../../ui/Segments';
import SkeletonCards from '../../ui/SkeletonCards';
import Text from '../../ui/Text';
import EmptyList, {LISTS, type ListName} from './EmptyList';
import NoteSheet from './NoteSheet';
import PlotRow from './PlotRow';
import SavedPlotRow from './SavedPlotRow';
import SavedSearchRow from './SavedSearchRow';
import {useSavedLists} from './useSavedLists';

type Item = SavedPlot | SavedSearch | RecentPlot;

const keyOf = (item: Item) => ('id' in item ? item.id : item.plot.cadastralRef);

const SavedScreen = ({navigation}: ScreenProps<'Saved'>) => {
  const {t} = useTranslation(['saved', 'common']);
  const failureText = useFailureText();
  const isOnline = useIsOnline();
  const lists = useSavedLists();
  const [shown, setShown] = useState<ListName>('plots');
  // Not the row's own: a deletion on another phone would take the typed note with it.
  const [editor, setEditor] = useState({plotRef: '', isOpen: false});
  const isSynced = shown !== 'recent';

  const renderItem = ({item}: {item: Item}) => {
    if ('plotRef' in item) {
      return (
        <SavedPlotRow
          item={item}
          onEditNote={() => setEditor({plotRef: item.plotRef, isOpen: true})}
        />
      );
    }
    if ('name' in item) {
      return <SavedSearchRow item={item} />;
    }
    const {cadastralRef} = item.plot;
    return (
      <PlotRow
        cadastralRef={cadastralRef}
        plot={item.plot}
        instant={item.viewedAt}
        onPress={() => navigation.navigate('PlotSheet', {cadastralRef})}
      />
    );
  };

  return (
    <Screen title={t('common:tabs.Saved')} tab="Saved">
      <View style={styles.top}>
        <Segments
          label={t('lists')}
          options={LISTS.map(value => ({value, label: t(`${value}.tab`)}))}
          value={shown}
          onChange={setShown}
        />
        {isSynced && !isOnline && (
          <Banner icon="cloud-off-outline" message={t('offline')} />
        )}
        {isSynced && isOnline && lists.error && (
          <Banner
            tone="warning"
            message={failureText(lists.error)}
            action={{label: t('common:retry'), onPress: lists.retry}}
          />
        )}
      </View>
      <FlatList<Item>
        key={shown}
        data={lists[shown]}
        keyExtractor={keyOf}
        renderItem={renderItem}
        windowSize={5}
        // A search's row owns its sheet: the keyboard must neither clip it away nor take its taps.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          isSynced && lists.isLoading ? (
            <SkeletonCards />
          ) : (
            <EmptyList list={shown} offersSignIn={isSynced && lists.isGuest} />
          )
        }
        ListFooterComponent={
          isSynced && isOnline && lists[shown].length > 0 ? (
            <Text variant="caption" color="muted" style={styles.hint}>
              {t('swipeHint')}
            </Text>
          ) : null
        }
      />
      <NoteSheet
        key={editor.plotRef}
        cadastralRef={editor.plotRef}
        isVisible={editor.isOpen}
        onClose={() => setEditor({...editor, isOpen: false})}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  top: {gap: space.md, padding: space.lg, paddingBottom: space.sm},
  list: {flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.sm},
  hint: {textAlign: 'center'},
});

export default SavedScreen;
