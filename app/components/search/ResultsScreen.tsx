import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Screen from '../../common/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {colors, space} from '../../styles/tokens';
import Segments from '../../ui/Segments';
import ExportButton from './results/ExportButton';
import NoAnswer from './results/NoAnswer';
import Progress from './results/Progress';
import ResultList from './results/ResultList';
import ResultMap from './results/ResultMap';
import SaveButton from './results/SaveButton';
import SortChip from './results/SortChip';
import {useResults} from './results/useResults';

const VIEWS = ['list', 'map'] as const;

const ResultsScreen = ({route, navigation}: ScreenProps<'Results'>) => {
  const {t} = useTranslation('search');
  const {request, savedName} = route.params;
  const results = useResults(request);
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const {answer, isFinal} = results;
  const isSettled = isFinal && !results.missingDetails?.isSearching;
  const isEmpty = isFinal && answer?.count === 0;
  const showsMap = view === 'map' && !isEmpty;
  const found = answer && t('results.count', {count: answer.count});
  const count = found && !isFinal ? t('results.soFar', {found}) : found;

  return (
    <Screen
      title={count ?? savedName ?? t('results.title')}
      actions={
        <>
          <ExportButton rows={(isSettled && answer?.items) || []} />
          <SaveButton request={request} />
        </>
      }>
      {(answer || results.isSearching) && !isEmpty && (
        <View style={styles.toolbar}>
          <View style={styles.views}>
            <Segments
              label={t('results.view')}
              options={VIEWS.map(value => ({
                value,
                label: t(`results.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          </View>
          <SortChip
            request={request}
            onChange={sort =>
              navigation.setParams({request: {...request, sort}})
            }
          />
        </View>
      )}
      {answer && results.isSearching && <Progress coverage={answer.coverage} />}
      {answer ? (
        <View style={styles.fill}>
          {/* The list stays under the map, and so keeps its place. */}
          <View aria-hidden={showsMap} style={styles.fill}>
            <ResultList request={request} answer={answer} results={results} />
          </View>
          {showsMap && <ResultMap answer={answer} results={results} />}
        </View>
      ) : (
        <ScrollView contentContainerStyle={styles.noAnswer}>
          <NoAnswer request={request} results={results} />
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  views: {flexGrow: 1, minWidth: 124},
  noAnswer: {flexGrow: 1, padding: space.lg},
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',

    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
});

export default ResultsScreen;
