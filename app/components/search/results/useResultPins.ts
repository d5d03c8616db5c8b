import {
  toPosition,
  type Bounds,
  type Point,
  type Position,
} from '@lopin/domain/geo';
import type {SearchRow} from '@lopin/domain/searchAnswer';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  MapHandle,
  MapPin,
  Viewport,
} from '../../../services/device/MapView';
import {frameAround} from '../../map/framing';
import {clusterRows, type Cluster} from './clusterRows';
import {keyOfRow} from './ResultCard';

// Near enough for the pins of a cluster to part, even on a small phone.
const NEAREST_RADIUS_M = 20;

export const positionsOf = (rows: SearchRow[]): Position[] =>
  rows.flatMap(({centroid}) => (centroid ? [toPosition(centroid)] : []));

/** In view, or within half a screen of it. */
const isNearView = ({lat, lon}: Point, {west, south, east, north}: Bounds) =>
  Math.abs(lon - (west + east) / 2) < east - west &&
  Math.abs(lat - (south + north) / 2) < north - south;

export const useResultPins = (rows: SearchRow[]) => {
  const {t} = useTranslation('search');
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport>();
  const [selectedKey, setSelectedKey] = useState<string>();
  const zoom = Math.floor(viewport?.zoom ?? 0);
  const clusters = useMemo(() => clusterRows(rows, zoom), [rows, zoom]);

  const toPin = ({point, rows: [row, ...others]}: Cluster): MapPin => {
    const id = keyOfRow(row);
    if (others.length > 0) {
      const count = others.length + 1;
      const accessibilityLabel = t('results.cluster', {count});
      return {id, point, tone: 'cluster', text: `${count}`, accessibilityLabel};
    }
    const accessibilityLabel = row.address ?? id;
    return row.status === 'resolved'
      ? {id, point, tone: 'accent', accessibilityLabel}
      : {id, point, tone: 'muted', text: '?', accessibilityLabel};
  };

  const handlePin = (id: string) => {
    const tapped = clusters.find(cluster => keyOfRow(cluster.rows[0]) === id);
    const isGroup = tapped && tapped.rows.length > 1;
    setSelectedKey(isGroup ? undefined : id);
    if (isGroup) {
      map.current?.show(
        frameAround(positionsOf(tapped.rows), NEAREST_RADIUS_M),
      );
    }
  };

  return {
    map,
    pins: clusters
      .filter(({point}) => viewport && isNearView(point, viewport.bounds))
      .map(toPin),
    selected: rows.find(row => keyOfRow(row) === selectedKey),
    handlePin,
    handleViewport: setViewport,
    handleDeselect: () => setSelectedKey(undefined),
  };
};
