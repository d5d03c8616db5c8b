import type {Bounds} from '@lopin/domain/geo';
import {MAX_TILE_ZOOM, TILE_PIXELS} from '@lopin/domain/layers';
import {useImperativeHandle, useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type * as Maps from 'react-native-maps';
import PinMark from '../../../components/map/PinMark';
import {shapeColors} from '../../../styles/tokens';
import type {MapPin, MapViewProps, TileLayer} from '../MapView';
import {toLatLng, toPolygons, toRegion, toViewport} from './mapGeometry';

type Library = Pick<typeof Maps, 'Marker' | 'Polygon' | 'UrlTile'> & {
  MapView: typeof Maps.default;
};

// Removing a child can crash the Android map, so one that is no longer needed stays,
// parked: tiles at a zoom that no map reaches, the rest in Antarctica.
const NOWHERE = {lat: -84, lon: 0};
const PARKED_TILES: TileLayer = {
  id: '',
  urlTemplate: 'https://tiles.invalid/{z}/{x}/{y}.png',
  minZoom: 30,
};
const PARKED_POLYGON: ReturnType<typeof toPolygons>[number] = {
  tone: 'plot',
  coordinates: [NOWHERE, NOWHERE, NOWHERE].map(toLatLng),
  holes: [],
};
const PARKED_PIN: MapPin = {
  id: '',
  point: NOWHERE,
  tone: 'muted',
  accessibilityLabel: '',
};

const CENTRED = {x: 0.5, y: 0.5};
const MOVE_MS = 350;

/** The items, padded to the most that there have ever been. */
const useSlots = <Item,>(items: Item[], parked: Item): Item[] => {
  const [length, setLength] = useState(items.length);
  if (items.length > length) {
    setLength(items.length);
  }
  return Array.from({length}, (_, slot) => items[slot] ?? parked);
};

export const createMapView = ({MapView, Marker, Polygon, UrlTile}: Library) => {
  const PhoneMap = ({
    ref,
    shapes,
    onViewportChange,
    ...props
  }: MapViewProps) => {
    const map = useRef<Maps.default>(null);
    const isReady = useRef(false);
    const wanted = useRef<Bounds>(undefined);
    const width = useRef(useWindowDimensions().width);
    const [initialRegion] = useState(() => toRegion(props.initialBounds));

    const tiles = useSlots(props.tiles, PARKED_TILES);
    const polygons = useSlots(
      useMemo(() => toPolygons(shapes ?? []), [shapes]),
      PARKED_POLYGON,
    );
    const pins = useSlots(props.pins ?? [], PARKED_PIN);

    const show = (bounds: Bounds) => {
      // The map ignores a move asked for before it is ready.
      wanted.current = isReady.current ? undefined : bounds;
      if (isReady.current) {
        map.current?.animateToRegion(toRegion(bounds), MOVE_MS);
      }
    };
    useImperativeHandle(ref, () => ({show}));

    const handleRegion = (region: Maps.Region) =>
      onViewportChange?.(toViewport(region, width.current));

    const handleReady = () => {
      // Android reports it again each time that the screen comes back.
      if (isReady.current) {
        return;
      }
      isReady.current = true;
      if (wanted.current) {
        show(wanted.current);
      } else {
        handleRegion(initialRegion);
      }
    };

    const handlePress = ({
      nativeEvent: {action, coordinate},
    }: Maps.MapPressEvent) => {
      if (action !== 'marker-press') {
        props.onPress?.({lat: coordinate.latitude, lon: coordinate.longitude});
      }
    };

    return (
      <View
        aria-label={props.accessibilityLabel}
        onLayout={({nativeEvent}) => (width.current = nativeEvent.layout.width)}
        style={[StyleSheet.absoluteFill, props.isStill && styles.still]}>
        <MapView
          ref={map}
          style={StyleSheet.absoluteFill}
          initialRegion={initialRegion}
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
          onMapReady={handleReady}
          onRegionChangeComplete={handleRegion}
          onPress={handlePress}>
          {tiles.map(({urlTemplate, minZoom}, slot) => (
            <UrlTile
              key={slot}
              urlTemplate={urlTemplate}
              tileSize={TILE_PIXELS}
              minimumZ={minZoom}
              maximumZ={Math.max(minZoom, MAX_TILE_ZOOM)}
              zIndex={slot}
            />
          ))}
          {polygons.map(({tone, coordinates, holes}, slot) => (
            <Polygon
              key={slot}
              coordinates={coordinates}
              holes={holes}
              fillColor={shapeColors[tone].fill}
              strokeColor={shapeColors[tone].stroke}
              strokeWidth={shapeColors[tone].width}
              tappable={false}
              zIndex={tiles.length}
            />
          ))}
          {pins.map((pin, slot) => (
            <Marker
              key={slot}
              coordinate={toLatLng(pin.point)}
              anchor={CENTRED}
              opacity={pin === PARKED_PIN ? 0 : 1}
              accessibilityLabel={pin.accessibilityLabel}
              stopPropagation
              onPress={() => pin !== PARKED_PIN && props.onPinPress?.(pin.id)}>
              <PinMark text={pin.text} tone={pin.tone} />
            </Marker>
          ))}
        </MapView>
      </View>
    );
  };
  return PhoneMap;
};

const styles = StyleSheet.create({still: {pointerEvents: 'none'}});
