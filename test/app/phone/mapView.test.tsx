import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef, useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {createMapView} from '../../../app/services/device/phone/mapView';

const BOUNDS = {west: 2, south: 48, east: 2.02, north: 48.01};
const REGION = {
  latitude: 48,
  longitude: 2,
  latitudeDelta: 1,
  longitudeDelta: 1,
};
const ATLAS = {
  id: 'atlas',
  minZoom: 15,
  urlTemplate: 'https://api.test/tiles/registry/{z}/{x}/{y}.png?v=1',
};
const RISKS = {
  id: 'risks',
  minZoom: 11,
  urlTemplate: 'https://api.test/tiles/risks/{z}/{x}/{y}.png',
};

const square = (lon, lat, side) => [
  [lon, lat],
  [lon + side, lat],
  [lon + side, lat + side],
  [lon, lat + side],
  [lon, lat],
];
const shape = (...parts) => ({
  id: 'plot',
  tone: 'plot',
  outline: {type: 'MultiPolygon', coordinates: parts},
});
const pin = id => ({
  id,
  point: {lat: 48, lon: 2},
  tone: 'accent',
  accessibilityLabel: id,
});

const renderMap = (props = {}) => {
  const animateToRegion = jest.fn();
  const onRemoved = jest.fn();
  const recorder = testID =>
    function Recorder({ref, ...rest}) {
      useImperativeHandle(ref, () => ({animateToRegion}));
      useEffect(() => () => onRemoved(testID), []);
      return <View {...rest} testID={testID} />;
    };
  const PhoneMap = createMapView({
    MapView: recorder('map'),
    UrlTile: recorder('tiles'),
    Polygon: recorder('polygon'),
    Marker: recorder('marker'),
  });
  const ref = createRef();
  const element = changes => (
    <PhoneMap
      ref={ref}
      initialBounds={BOUNDS}
      mapType="plain"
      tiles={[ATLAS]}
      {...props}
      {...changes}
    />
  );
  render(element({}));
  return {
    ref,
    animateToRegion,
    onRemoved,
    update: changes => screen.rerender(element(changes)),
  };
};

const drawn = testID => screen.queryAllByTestId(testID).map(({props}) => props);
const map = () => screen.getByTestId('map');

afterEach(() => jest.useRealTimers());

test('tiles keep their address, their order and their first zoom', () => {
  renderMap({tiles: [RISKS, ATLAS]});
  expect(drawn('tiles')).toMatchObject([
    {urlTemplate: RISKS.urlTemplate, minimumZ: 11, tileSize: 512},
    {urlTemplate: ATLAS.urlTemplate, minimumZ: 15, tileSize: 512},
  ]);
  expect(drawn('tiles')[0].zIndex).toBeLessThan(drawn('tiles')[1].zIndex);
  expect(drawn('tiles')[0].tileCachePath).toBeUndefined();
});

test('a layer that is switched off fetches nothing', () => {
  renderMap().update({tiles: []});
  expect(drawn('tiles')[0].minimumZ).toBeGreaterThan(22);
  expect(drawn('tiles')[0].urlTemplate).toMatch(/^https:\/\/tiles\.invalid\//);
});

test('each part of an outline is a polygon with its holes, above the tiles', () => {
  renderMap({
    tiles: [RISKS, ATLAS],
    shapes: [
      shape([square(2, 48, 1), square(2.25, 48.5, 0.25)], [square(5, 45, 1)]),
    ],
  });
  const [holed, plain] = drawn('polygon');
  expect(holed.coordinates[1]).toEqual({latitude: 48, longitude: 3});
  expect(holed.holes[0][0]).toEqual({latitude: 48.5, longitude: 2.25});
  expect(plain.coordinates[0]).toEqual({latitude: 45, longitude: 5});
  expect(drawn('tiles')[1].zIndex).toBeLessThan(0);
});

test('a polygon stays while its outline does, and is never reused for another', () => {
  const holed = () => [shape([square(2, 48, 1), square(2.25, 48.5, 0.25)])];
  const {update, onRemoved} = renderMap({shapes: holed()});
  update({shapes: holed()});
  expect(onRemoved).not.toHaveBeenCalled();
  update({shapes: [shape([square(2, 48, 1)])]});
  expect(onRemoved.mock.calls).toEqual([['polygon']]);
  expect(drawn('polygon')).toMatchObject([{holes: []}]);
});

test('a tap selects once, on the outline too, and a tap on a pin selects no plot', () => {
  const [onPress, onPinPress] = [jest.fn(), jest.fn()];
  renderMap({
    onPress,
    onPinPress,
    shapes: [shape([square(2, 48, 1)])],
    pins: [pin('a')],
  });
  const coordinate = {latitude: 48.5, longitude: 2.5};
  jest.useFakeTimers();
  fireEvent(screen.getByTestId('marker'), 'press');
  jest.advanceTimersByTime(350);
  fireEvent(map(), 'press', {nativeEvent: {coordinate, action: 'press'}});
  expect(onPress).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);
  fireEvent(map(), 'press', {nativeEvent: {coordinate, action: 'press'}});

  expect(onPress.mock.calls).toEqual([[{lat: 48.5, lon: 2.5}]]);
  expect(onPinPress.mock.calls).toEqual([['a']]);
  expect(drawn('polygon')[0].tappable).toBe(false);
  expect(drawn('polygon')[0].onPress).toBeUndefined();
  expect(map().props.poiClickEnabled).toBe(false);
});

test('no tile or pin is ever removed, whatever comes and goes', () => {
  const onPinPress = jest.fn();
  const {update, onRemoved} = renderMap({onPinPress});
  update({
    tiles: [RISKS, ATLAS],
    pins: [pin('a'), pin('b')],
  });
  update({tiles: [], pins: [pin('c')]});

  expect(onRemoved).not.toHaveBeenCalled();
  expect(drawn('marker').map(({opacity}) => opacity)).toEqual([1, 0]);
  screen.getAllByTestId('marker').forEach(marker => fireEvent(marker, 'press'));
  expect(onPinPress.mock.calls).toEqual([['c']]);
});

test('a move asked for too early waits for the map', () => {
  const {ref, animateToRegion} = renderMap();
  act(() => ref.current.show({west: 4, south: 44, east: 6, north: 45}));
  expect(animateToRegion).not.toHaveBeenCalled();
  fireEvent(map(), 'mapReady');
  expect(animateToRegion.mock.calls.map(([region]) => region)).toEqual([
    {latitude: 44.5, longitude: 5, latitudeDelta: 1, longitudeDelta: 2},
  ]);
});

test('a map that comes back ends its last move, unless the user has moved it', () => {
  const {ref, animateToRegion} = renderMap();
  fireEvent(map(), 'mapReady');
  act(() => ref.current.show(BOUNDS));
  fireEvent(map(), 'mapReady');
  expect(animateToRegion).toHaveBeenCalledTimes(2);

  fireEvent(map(), 'regionChangeComplete', REGION, {isGesture: true});
  fireEvent(map(), 'mapReady');
  expect(animateToRegion).toHaveBeenCalledTimes(2);
});

test('a map that is covered before it is ready starts again, and a ready one stays', () => {
  const {update} = renderMap();
  update({isCovered: true});
  expect(drawn('map')).toHaveLength(0);
  update({isCovered: false});
  fireEvent(map(), 'mapReady');
  update({isCovered: true});
  expect(drawn('map')).toHaveLength(1);
});

test('the first view is reported when the map is ready, and not again', () => {
  const onViewportChange = jest.fn();
  renderMap({onViewportChange});
  fireEvent(map(), 'mapReady');
  fireEvent(map(), 'mapReady');
  expect(onViewportChange).toHaveBeenCalledTimes(1);
  expect(onViewportChange.mock.lastCall[0].bounds.east).toBeCloseTo(
    BOUNDS.east,
    6,
  );
});

test('a pin gets a new view when its text changes, and only then', () => {
  const {update} = renderMap({pins: [{...pin('a'), text: '12'}]});
  const first = screen.getByLabelText('a');
  update({pins: [{...pin('a'), text: '12'}]});
  expect(screen.getByLabelText('a') === first).toBe(true);
  update({pins: [{...pin('a'), text: '7'}]});
  expect(screen.getByLabelText('a') === first).toBe(false);
});

test('the zoom reported is that of the tiles', () => {
  const onViewportChange = jest.fn();
  renderMap({onViewportChange});
  fireEvent(map(), 'layout', {nativeEvent: {layout: {width: 512}}});
  const twoTiles = (2 * 360) / 2 ** 17;
  fireEvent(map(), 'regionChangeComplete', {
    latitude: 48,
    longitude: 2,
    latitudeDelta: 1,
    longitudeDelta: twoTiles,
  });
  expect(onViewportChange).toHaveBeenCalledWith({
    zoom: 17,
    bounds: {
      west: 2 - twoTiles / 2,
      south: 47.5,
      east: 2 + twoTiles / 2,
      north: 48.5,
    },
  });
});

test('the aerial switch changes the type of the map', () => {
  const {update} = renderMap();
  expect(map().props.mapType).toBe('standard');
  update({mapType: 'aerial'});
  expect(map().props.mapType).toBe('hybrid');
});

test('a later pin is drawn over an earlier one', () => {
  renderMap({pins: [pin('a'), pin('b')]});
  const [under, over] = drawn('marker');
  expect(over.zIndex).toBeGreaterThan(under.zIndex);
});
