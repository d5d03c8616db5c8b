import {
  ATLAS_LAYERS,
  MIN_ATLAS_ZOOM,
  MIN_RISK_ZOOM,
  type Layer,
  type TileState,
} from '@lopin/domain/layers';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../redux/hooks';
import {tilesRevised} from '../../redux/preferencesSlice';
import type {AppThunk} from '../../redux/store';
import type {TileLayer, Viewport} from '../../services/device/MapView';
import {useDevice} from '../../services/device/useDevice';

export type TileStatus = TileState['state'] | 'tooFar';

const POLL_MS = {loading: 600, unavailable: 10_000};

// Maps show the nearest whole zoom level of tiles.
export const showsPlots = ({zoom}: Viewport) => zoom >= MIN_ATLAS_ZOOM - 0.5;

const fetchTileState =
  (layers: string, {bounds}: Viewport): AppThunk<Promise<TileState['state']>> =>
  async (dispatch, _getState, {http}) => {
    try {
      const {data} = await http.get<TileState>(`/tiles/${layers}/state`, {
        params: bounds,
      });
      dispatch(tilesRevised(data.revision));
      return data.state;
    } catch {
      return 'unavailable';
    }
  };

/**
 * A map never asks twice for a tile that failed. So this watches the area on
 * screen until its data is loaded, and then gives the tiles a new address.
 */
export const useTiles = (
  layers: readonly Layer[],
  onStatus?: (status: TileStatus) => void,
) => {
  const {apiUrl} = useDevice();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const revision = useAppSelector(state => state.preferences.tileRevision);
  const [recoveries, setRecoveries] = useState(0);
  const atlasLayers = ATLAS_LAYERS.filter(name => layers.includes(name)).join();
  const hasRisks = layers.includes('risks');

  const viewport = useRef<Viewport>(undefined);
  const latestWatch = useRef(0);
  const hasFailed = useRef(false);

  const watch = useCallback(async () => {
    const id = ++latestWatch.current;
    if (!viewport.current) {
      return;
    }
    if (!atlasLayers || !showsPlots(viewport.current)) {
      onStatus?.(showsPlots(viewport.current) ? 'ready' : 'tooFar');
      return;
    }
    const state = await dispatch(fetchTileState(atlasLayers, viewport.current));
    if (id !== latestWatch.current) {
      return;
    }
    onStatus?.(state);
    if (state !== 'ready') {
      hasFailed.current ||= state === 'unavailable';
      setTimeout(() => id === latestWatch.current && watch(), POLL_MS[state]);
    } else if (hasFailed.current) {
      hasFailed.current = false;
      setRecoveries(count => count + 1);
    }
  }, [atlasLayers, dispatch, onStatus]);

  useEffect(() => {
    const watches = latestWatch;
    watch();
    return () => {
      watches.current++;
    };
  }, [watch, isOnline]);

  const tiles = useMemo(() => {
    const layer = (id: string, path: string, minZoom: number, v: string) => ({
      id,
      minZoom,
      urlTemplate: `${apiUrl}/tiles/${path}/{z}/{x}/{y}.png?v=${v}`,
    });
    return [
      hasRisks && layer('risks', 'risks', MIN_RISK_ZOOM, `${recoveries}`),
      atlasLayers &&
        layer(
          'atlas',
          atlasLayers,
          MIN_ATLAS_ZOOM,
          `${revision}.${recoveries}`,
        ),
    ].filter((tile): tile is TileLayer => !!tile);
  }, [apiUrl, atlasLayers, hasRisks, recoveries, revision]);

  const watchViewport = (next: Viewport) => {
    viewport.current = next;
    watch();
  };

  return {tiles, watchViewport};
};
