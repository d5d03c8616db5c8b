import type {Outline} from '@lopin/domain/geo';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {cornersOf, frameAround} from '../map/framing';
import PlotMap from '../map/PlotMap';

// A house is shown with its street and its neighbours.
const MIN_RADIUS_M = 34;

type Props = {outline: Outline};

const PlotPicture = ({outline}: Props) => {
  const {t} = useTranslation('sheet');
  return (
    <PlotMap
      isStill
      initialBounds={frameAround(cornersOf(outline), MIN_RADIUS_M)}
      shapes={[{id: 'plot', outline, tone: 'plot'}]}
      accessibilityLabel={t('picture')}
    />
  );
};

export default memo(PlotPicture);
