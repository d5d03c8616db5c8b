import type {Bounds} from '@lopin/domain/geo';
import {useImperativeHandle, useRef, useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import type MapView from 'react-native-maps';
import type {Details, Region} from 'react-native-maps';
import type {MapViewProps} from '../MapView';
import {toRegion, toViewport} from './mapGeometry';

const MOVE_MS = 350;

export const useMapCamera = ({
  ref,
  initialBounds,
  onViewportChange,
}: MapViewProps) => {
  const map = useRef<MapView>(null);
  const width = useRef(useWindowDimensions().width);
  const [initialRegion] = useState(() => toRegion(initialBounds));
  const [isReady, setIsReady] = useState(false);
  const takesMoves = useRef(false);
  const hasReported = useRef(false);
  /** The last move asked for, until the user makes one. */
  const wanted = useRef<Bounds>(undefined);

  const show = (bounds: Bounds) => {
    wanted.current = bounds;
    if (takesMoves.current) {
      map.current?.animateToRegion(toRegion(bounds), MOVE_MS);
    }
  };
  useImperativeHandle(ref, () => ({show}));

  const handleRegion = (region: Region, details?: Details) => {
    if (details?.isGesture) {
      wanted.current = undefined;
    }
    hasReported.current = true;
    onViewportChange?.(toViewport(region, width.current));
  };

  // Android is ready again each time its screen comes back, with any move cut short.
  const handleReady = () => {
    takesMoves.current = true;
    setIsReady(true);
    if (wanted.current) {
      show(wanted.current);
    } else if (!hasReported.current) {
      handleRegion(initialRegion);
    }
  };

  const handleLayout = ({nativeEvent}: LayoutChangeEvent) => {
    width.current = nativeEvent.layout.width;
  };

  return {map, initialRegion, isReady, handleLayout, handleReady, handleRegion};
};
