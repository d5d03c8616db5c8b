import type {Candidate} from '@lopin/domain/listing';
import {plotName} from '@lopin/domain/wording/plotHeading';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../i18n/useLanguage';
import type {MapHandle, MapPin} from '../../services/device/MapView';
import {cornersOf, frameAround} from '../map/framing';
import PlotMap from '../map/PlotMap';

/** Near enough to tell a roof and a pool. */
const MIN_RADIUS_M = 35;

const frame = (candidates: Candidate[]) =>
  frameAround(
    candidates.flatMap(({plot}) => cornersOf(plot.geometry)),
    MIN_RADIUS_M,
  );

export const markOf = (
  index: number,
  isMatch: boolean,
): Pick<MapPin, 'text' | 'tone'> => ({
  text: String(index + 1),
  tone: isMatch && index > 0 ? 'muted' : 'accent',
});

type Props = {
  candidates: Candidate[];
  isMatch: boolean;
  onOpen: (candidate: Candidate) => void;
};

const CandidateMap = ({candidates, isMatch, onOpen}: Props) => {
  const {t} = useTranslation('listing');
  const language = useLanguage();
  const map = useRef<MapHandle>(null);
  const closeUp = useRef<Candidate>(null);

  /** A first tap closes in on the plot, and a second opens it. */
  const handlePinPress = (id: string) => {
    const candidate = candidates.find(({cadastralRef}) => cadastralRef === id)!;
    if (closeUp.current === candidate) {
      onOpen(candidate);
    } else {
      closeUp.current = candidate;
      map.current?.show(frame([candidate]));
    }
  };

  const pins = candidates.map(({cadastralRef, plot}, index) => ({
    ...markOf(index, isMatch),
    id: cadastralRef,
    point: plot.centroid,
    accessibilityLabel: `${index + 1}, ${plotName(cadastralRef, language)}`,
  }));

  return (
    <View style={styles.map}>
      <PlotMap
        ref={map}
        mapType="aerial"
        accessibilityLabel={t('candidates.map')}
        initialBounds={frame(candidates)}
        shapes={candidates.map(({cadastralRef, plot}) => ({
          id: cadastralRef,
          outline: plot.geometry,
          tone: 'plot',
        }))}
        // The likeliest is drawn last, on top.
        pins={pins.reverse()}
        onPinPress={handlePinPress}
      />
    </View>
  );
};

const styles = StyleSheet.create({map: {height: '36%'}});

export default CandidateMap;
