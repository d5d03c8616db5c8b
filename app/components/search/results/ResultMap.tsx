import {CREDITS} from '@lopin/domain/credits';
import type {SearchAnswer} from '@lopin/domain/searchAnswer';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenLink} from '../../../common/useOpenLink';
import type {MapShape} from '../../../services/device/MapView';
import {colors, radius, space, TOUCH_TARGET} from '../../../styles/tokens';
import Tap from '../../../ui/Tap';
import Text from '../../../ui/Text';
import {cornersOf, frameAround} from '../../map/framing';
import PlotMap from '../../map/PlotMap';
import Notices from './Notices';
import ResultCard from './ResultCard';
import {positionsOf, useResultPins} from './useResultPins';
import type {Results} from './useResults';

type Props = {answer: SearchAnswer; results: Results};

const ResultMap = ({answer, results}: Props) => {
  const {t} = useTranslation('search');
  const openLink = useOpenLink();
  const {items, zone} = answer;
  const {selected, ...marks} = useResultPins(items);

  const shapes: MapShape[] = [];
  if (zone) {
    shapes.push({id: 'zone', outline: zone, tone: 'zone'});
  }
  if (selected?.status === 'resolved') {
    shapes.push({id: 'selected', outline: selected.geometry, tone: 'plot'});
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <PlotMap
        ref={marks.map}
        accessibilityLabel={t('results.mapLabel')}
        initialBounds={frameAround(zone ? cornersOf(zone) : positionsOf(items))}
        shapes={shapes}
        pins={marks.pins}
        onPress={marks.handleDeselect}
        onPinPress={marks.handlePin}
        onViewportChange={marks.handleViewport}
      />
      <View style={[styles.overlay, styles.top]}>
        <Notices answer={answer} results={results} />
      </View>
      <View style={[styles.overlay, styles.bottom]}>
        {selected && <ResultCard row={selected} />}
      </View>
      {zone && (
        <Tap
          role="link"
          onPress={() => openLink(CREDITS.roads.url)}
          style={styles.credit}>
          <Text variant="caption" style={styles.creditText}>
            {CREDITS.roads.name}
          </Text>
        </Tap>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  top: {top: space.md},
  // Above the credits, the platform map's own included.
  bottom: {bottom: TOUCH_TARGET},
  credit: {
    position: 'absolute',
    right: space.xs,
    bottom: 0,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  creditText: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: colors.surface,
  },
});

export default ResultMap;
