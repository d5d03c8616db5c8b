import type {Layer} from '@lopin/domain/layers';
import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from '../../redux/hooks';
import type {MapType, MapViewProps} from '../../services/device/MapView';
import {useDevice} from '../../services/device/useDevice';
import {useTiles, type TileStatus} from './useTiles';

type Props = Omit<MapViewProps, 'tiles' | 'mapType'> & {
  layers?: readonly Layer[];
  /** The user's own choice by default. */
  mapType?: MapType;
  /** Keep it stable: a new function asks the server again. */
  onTileStatus?: (status: TileStatus) => void;
};

/** The phone's map under the server's tiles. It fills its parent. */
const PlotMap = ({
  layers = ['registry'],
  mapType,
  onTileStatus,
  onViewportChange,
  ...map
}: Props) => {
  const {MapView} = useDevice();
  const isFocused = useIsFocused();
  const chosenType = useAppSelector(state => state.preferences.mapType);
  const {tiles, watchViewport} = useTiles(layers, onTileStatus);
  return (
    <MapView
      {...map}
      mapType={mapType ?? chosenType}
      tiles={tiles}
      isCovered={!isFocused}
      onViewportChange={viewport => {
        watchViewport(viewport);
        onViewportChange?.(viewport);
      }}
    />
  );
};

export default PlotMap;
