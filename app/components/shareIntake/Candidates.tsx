import type {Candidate, ListingAnswer} from '@lopin/domain/listing';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useAppNavigation} from '../../navigation/routes';
import {space} from '../../styles/tokens';
import Button from '../../ui/Button';
import Intro from '../../ui/Intro';
import CandidateCard from './CandidateCard';
import CandidateMap, {markOf} from './CandidateMap';

type Props = {answer: ListingAnswer; onRefine: () => void};

const Candidates = ({answer: {outcome, candidates}, onRefine}: Props) => {
  const {t} = useTranslation('listing', {keyPrefix: 'candidates'});
  const navigation = useAppNavigation();
  const isMatch = outcome === 'match';

  const handleOpen = ({cadastralRef, plot}: Candidate) =>
    navigation.push('PlotSheet', {cadastralRef, plot});

  return (
    <>
      <CandidateMap
        candidates={candidates}
        isMatch={isMatch}
        onOpen={handleOpen}
      />
      <ScrollView contentContainerStyle={styles.list}>
        <Intro
          role="status"
          title={
            isMatch ? t('matchTitle') : t('title', {count: candidates.length})
          }
          message={t(isMatch ? 'matchMessage' : 'message')}
        />
        {candidates.map((candidate, index) => (
          <CandidateCard
            key={candidate.cadastralRef}
            candidate={candidate}
            mark={markOf(index, isMatch)}
            isMatch={isMatch && index === 0}
            onPress={() => handleOpen(candidate)}
          />
        ))}
        {!isMatch && (
          <Button variant="secondary" label={t('refine')} onPress={onRefine} />
        )}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.md, padding: space.lg},
});

export default Candidates;
