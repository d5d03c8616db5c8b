import {
  boundsAround,
  boundsOf,
  centreOf,
  distanceM,
  type Outline,
} from '@lopin/domain/geo';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import PlotMap from '../map/PlotMap';

const MARGIN_M = 14;

type Props = {outline: Outline};

const PlotPicture = ({outline}: Props) => {
  const {t} = useTranslation('sheet');
  const bounds = boundsOf(outline);
  const centre = centreOf(bounds);
  const reachM = distanceM(centre, {lat: bounds.north, lon: bounds.east});
  return (
    <PlotMap
      isStill
      initialBounds={boundsAround(centre, reachM + MARGIN_M)}
      shapes={[{id: 'plot', outline, tone: 'plot'}]}
      accessibilityLabel={t('picture')}
    />
  );
};

export default memo(PlotPicture);
