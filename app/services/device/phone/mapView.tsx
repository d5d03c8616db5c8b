import {MAX_TILE_ZOOM, TILE_PIXELS} from '@lopin/domain/layers';
import {useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type * as Maps from 'react-native-maps';
import PinMark from '../../../components/map/PinMark';
import {shapeColors, TOUCH_TARGET} from '../../../styles/tokens';
import type {MapPin, MapViewProps, TileLayer} from '../MapView';
import {toLatLng, toPolygons} from './mapGeometry';
import {useMapCamera} from './useMapCamera';

type Library = Pick<typeof Maps, 'Marker' | 'Polygon' | 'UrlTile'> & {
  MapView: typeof Maps.default;
};

// Android maps are reported to crash when tiles or pins come and go, so one that is no
// longer needed stays, parked: tiles at a zoom that no map reaches, pins in Antarctica.
const PARKED_TILES: TileLayer = {
  id: '',
  urlTemplate: 'https://tiles.invalid/{z}/{x}/{y}.png',
  minZoom: 30,
};
const PARKED_PIN: MapPin = {
  id: '',
  point: {lat: -84, lon: 0},
  tone: 'muted',
  accessibilityLabel: '',
};

const CENTRED = {x: 0.5, y: 0.5};
// Android leaves every polygon at 0, whatever its zIndex.
const LOWEST_TILES = -10;
// Apple Maps can report a pin's tap as its own too, once no second tap has followed.
const ECHO_MS = 600;

/** The items, padded to the most that there have ever been. */
const useSlots = <Item,>(items: Item[], parked: Item): Item[] => {
  const [length, setLength] = useState(items.length);
  if (items.length > length) {
    setLength(items.length);
  }
  return Array.from({length}, (_, slot) => items[slot] ?? parked);
};

export const createMapView = ({MapView, Marker, Polygon, UrlTile}: Library) => {
  const PhoneMap = ({shapes, ...props}: MapViewProps) => {
    const camera = useMapCamera(props);
    const pinPressedAt = useRef(0);
    const tiles = useSlots(props.tiles, PARKED_TILES);
    const polygons = useMemo(() => toPolygons(shapes ?? []), [shapes]);
    const pins = useSlots(props.pins ?? [], PARKED_PIN);

    const handlePress = ({nativeEvent: {coordinate}}: Maps.MapPressEvent) => {
      if (Date.now() - pinPressedAt.current > ECHO_MS) {
        props.onPress?.({lat: coordinate.latitude, lon: coordinate.longitude});
      }
    };

    const handlePinPress = (pin: MapPin) => {
      pinPressedAt.current = Date.now();
      if (pin !== PARKED_PIN) {
        props.onPinPress?.(pin.id);
      }
    };

    // An Android map that leaves the screen before it is ready never draws its children.
    if (props.isCovered && !camera.isReady) {
      return null;
    }

    return (
      <View
        aria-label={props.accessibilityLabel}
        onLayout={camera.handleLayout}
        style={[StyleSheet.absoluteFill, props.isStill && styles.still]}>
        <MapView
          ref={camera.map}
          style={StyleSheet.absoluteFill}
          initialRegion={camera.initialRegion}
          mapType={props.mapType === 'aerial' ? 'hybrid' : 'standard'}
          userInterfaceStyle="light"
          showsUserLocation={props.showsUser}
          showsMyLocationButton={false}
          showsBuildings={false}
          showsIndoors={false}
          toolbarEnabled={false}
          rotateEnabled={false}
          pitchEnabled={false}
          moveOnMarkerPress={false}
          // Otherwise a shop's label takes the tap meant for its plot.
          poiClickEnabled={false}
          onMapReady={camera.handleReady}
          onRegionChangeComplete={camera.handleRegion}
          onPress={handlePress}>
          {tiles.map(({urlTemplate, minZoom}, slot) => (
            <UrlTile
              key={slot}
              urlTemplate={urlTemplate}
              tileSize={TILE_PIXELS}
              minimumZ={minZoom}
              maximumZ={Math.max(minZoom, MAX_TILE_ZOOM)}
              zIndex={LOWEST_TILES + slot}
            />
          ))}
          {polygons.map(({key, tone, coordinates, holes}) => (
            <Polygon
              key={key}
              coordinates={coordinates}
              holes={holes}
              fillColor={shapeColors[tone].fill}
              strokeColor={shapeColors[tone].stroke}
              strokeWidth={shapeColors[tone].width}
              tappable={false}
            />
          ))}
          {pins.map((pin, slot) => (
            <Marker
              key={slot}
              coordinate={toLatLng(pin.point)}
              anchor={CENTRED}
              zIndex={slot}
              opacity={pin === PARKED_PIN ? 0 : 1}
              stopPropagation
              onPress={() => handlePinPress(pin)}>
              {/* Android redraws a pin when this view is replaced; iOS never shrinks one. */}
              <View
                key={`${pin.tone} ${pin.text}`}
                collapsable={false}
                accessible={pin !== PARKED_PIN}
                role="button"
                aria-label={pin.accessibilityLabel}
                style={styles.pin}>
                <PinMark text={pin.text} tone={pin.tone} />
              </View>
            </Marker>
          ))}
        </MapView>
      </View>
    );
  };
  return PhoneMap;
};

const styles = StyleSheet.create({
  still: {pointerEvents: 'none'},
  pin: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
