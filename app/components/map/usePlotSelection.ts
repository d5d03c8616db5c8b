import {boundsAround, distanceM, type Point} from '@lopin/domain/geo';
import type {Place} from '@lopin/domain/places';
import type {Plot} from '@lopin/domain/plot';
import {useEffect, useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {useFailureText} from '../../i18n/useFailureText';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {failureCode} from '../../services/api/failure';
import {findPlot, type PlotTarget} from '../../services/api/findPlot';
import type {
  MapHandle,
  MapPin,
  MapShape,
  Viewport,
} from '../../services/device/MapView';
import {cornersOf, frameAround, streetAround, townAround} from './framing';
import {showsPlots} from './useTiles';

// A quicker answer needs no sign that it is coming.
const SLOW_MS = 250;
const MESSAGE_MS = 5000;
// A tap from too far out comes this many times closer.
const TAP_ZOOM_FACTOR = 4;

/** From a tap or a suggestion to an outlined plot and its sheet. */
export const usePlotSelection = (
  map: RefObject<MapHandle | null>,
  viewport: RefObject<Viewport | null>,
) => {
  const {t} = useTranslation('map');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const failureText = useFailureText();
  const [shapes, setShapes] = useState<MapShape[]>();
  const [pins, setPins] = useState<MapPin[]>();
  const [message, setMessage] = useState<string>();
  const [isSlow, setIsSlow] = useState(false);
  const lookUp = useRef<AbortController>(undefined);

  useEffect(() => {
    const timer = message
      ? setTimeout(() => setMessage(undefined), MESSAGE_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [message]);

  /** Only the latest look-up counts: an earlier, slower one must not open a sheet. */
  const select = async (
    target: PlotTarget,
    ifNone: string,
  ): Promise<Plot | undefined> => {
    lookUp.current?.abort();
    const {signal} = (lookUp.current = new AbortController());
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    setMessage(undefined);
    try {
      const plot = await dispatch(findPlot(target, signal));
      setShapes([{id: 'selected', outline: plot.geometry, tone: 'plot'}]);
      setPins(undefined);
      if (navigation.isFocused()) {
        navigation.navigate('PlotSheet', {
          cadastralRef: plot.cadastralRef,
          plot,
        });
      }
      return plot;
    } catch (error) {
      if (!signal.aborted) {
        setShapes(undefined);
        setMessage(
          failureCode(error) === 'no_plot' ? ifNone : failureText(error),
        );
      }
    } finally {
      clearTimeout(timer);
      setIsSlow(false);
    }
  };

  const handleTap = (point: Point) => {
    if (!viewport.current || showsPlots(viewport.current)) {
      select({point}, t('noPlot'));
      return;
    }
    const {west, east} = viewport.current.bounds;
    const widthM = distanceM({...point, lon: west}, {...point, lon: east});
    map.current?.show(boundsAround(point, widthM / 2 / TAP_ZOOM_FACTOR));
  };

  const handlePlace = async ({
    kind,
    label,
    point,
    addressId,
    cadastralRef,
  }: Place) => {
    lookUp.current?.abort();
    setShapes(undefined);
    setPins([{id: 'place', point, tone: 'accent', accessibilityLabel: label}]);
    map.current?.show(
      kind === 'municipality' ? townAround(point) : streetAround(point),
    );
    const target = cadastralRef ? {cadastralRef} : addressId && {addressId};
    const plot = target && (await select(target, t('noPlotAtAddress')));
    if (plot) {
      map.current?.show(frameAround(cornersOf(plot.geometry)));
    }
  };

  return {shapes, pins, message, isSlow, handleTap, handlePlace};
};
