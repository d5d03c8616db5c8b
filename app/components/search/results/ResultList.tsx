import {CREDITS} from '@lopin/domain/credits';
import type {SearchRequest} from '@lopin/domain/search';
import type {SearchAnswer, SearchRow} from '@lopin/domain/searchAnswer';
import {joined} from '@lopin/domain/wording/parts';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View, type ListRenderItem} from 'react-native';
import {useFormat} from '../../../i18n/useLanguage';
import {space} from '../../../styles/tokens';
import Banner from '../../../ui/Banner';
import EmptyState from '../../../ui/EmptyState';
import SkeletonCards from '../../../ui/SkeletonCards';
import Text from '../../../ui/Text';
import {useSearchSummary} from '../useSearchSummary';
import Notices from './Notices';
import ResultCard, {keyOfRow} from './ResultCard';
import {useEditSearch} from './useEditSearch';
import type {Results} from './useResults';

type Props = {request: SearchRequest; answer: SearchAnswer; results: Results};

const renderRow: ListRenderItem<SearchRow> = ({item}) => (
  <View style={styles.row}>
    <ResultCard row={item} />
  </View>
);

const sourcesOf = ({filters}: SearchRequest, {zone}: SearchAnswer) =>
  joined(
    CREDITS.registry.name,
    CREDITS.addresses.name,
    CREDITS.energy.name,
    filters.zoneTypes?.length && CREDITS.planning.name,
    zone && CREDITS.roads.name,
  );

const ResultList = ({request, answer, results}: Props) => {
  const {t} = useTranslation('search');
  const format = useFormat();
  const summary = useSearchSummary();
  const edit = useEditSearch(request);
  const {complete} = answer.coverage;
  const {missingDetails} = results;

  return (
    <FlatList
      testID="results"
      data={answer.items}
      keyExtractor={keyOfRow}
      renderItem={renderRow}
      // Few rows at a time, so that no frame of a fast scroll has much to draw.
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <View>
            <Text variant="label" numberOfLines={2}>
              {summary.where(request)}
            </Text>
            <Text variant="small" color="muted">
              {joined(
                summary.what(request),
                missingDetails?.isSearching && t('notices.detailing'),
              )}
            </Text>
          </View>
          <Notices answer={answer} results={results} />
          {missingDetails && !missingDetails.isSearching && (
            <Banner
              message={t('notices.undetailed')}
              action={{
                label: t('notices.loadDetails'),
                onPress: missingDetails.askAgain,
              }}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        results.isFinal ? (
          <EmptyState
            icon="map-search-outline"
            title={t(complete ? 'results.empty' : 'results.emptySoFar')}
            action={edit}
          />
        ) : (
          <SkeletonCards count={results.isSearching ? 4 : 0} />
        )
      }
      ListFooterComponent={
        answer.count > 0 ? (
          <Text variant="caption" color="muted">
            {t('results.sources', {
              names: sourcesOf(request, answer),
              date: format.date(answer.dataDate),
            })}
          </Text>
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg},
  header: {gap: space.sm, paddingVertical: space.md},
  row: {paddingBottom: space.md},
});

export default ResultList;
