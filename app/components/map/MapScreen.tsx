import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Screen from '../../common/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../redux/hooks';
import type {MapHandle, Viewport} from '../../services/device/MapView';
import {space} from '../../styles/tokens';
import Banner from '../../ui/Banner';
import IconButton from '../../ui/IconButton';
import {FRANCE} from './framing';
import LayerButton from './LayerButton';
import MapSearch from './MapSearch';
import PlotMap from './PlotMap';
import StatusChips from './StatusChips';
import {useLocateMe} from './useLocateMe';
import {usePlotSelection} from './usePlotSelection';
import type {TileStatus} from './useTiles';

const MapScreen = ({route}: ScreenProps<'Map'>) => {
  const {t} = useTranslation('map');
  const {top} = useSafeAreaInsets();
  const map = useRef<MapHandle>(null);
  // Not state: panning must render nothing.
  const viewport = useRef<Viewport>(null);
  const layers = useAppSelector(state => state.preferences.layers);
  const [tileStatus, setTileStatus] = useState<TileStatus>('ready');
  const selection = usePlotSelection(map, viewport);
  const location = useLocateMe(map, viewport);

  const handleViewportChange = (next: Viewport) => {
    viewport.current = next;
  };

  return (
    <Screen tab="Map">
      <PlotMap
        ref={map}
        accessibilityLabel={t('label')}
        initialBounds={FRANCE}
        layers={layers}
        shapes={selection.shapes}
        pins={selection.pins}
        showsUser={location.status === 'found'}
        onPress={selection.handleTap}
        onViewportChange={handleViewportChange}
        onTileStatus={setTileStatus}
      />
      <View style={styles.buttons}>
        <LayerButton />
        <IconButton
          isFloating
          icon="crosshairs-gps"
          label={t('locate')}
          onPress={location.handleLocate}
        />
      </View>
      <View style={[styles.overlay, {top}]}>
        <MapSearch
          request={route.params}
          onPick={selection.handlePlace}
          viewport={viewport}>
          {!!selection.message && (
            <Banner message={selection.message} tone="warning" />
          )}
          <StatusChips
            tiles={tileStatus}
            location={location.status}
            isFinding={selection.isSlow}
            onLocate={location.handleLocate}
          />
        </MapSearch>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'box-none',
  },
  buttons: {
    position: 'absolute',
    right: space.md,
    bottom: space.xl,
    gap: space.md,
  },
});

export default MapScreen;
