import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import MapView, { Polygon, UrlTile } from 'react-native-maps';

import { renderPinMap } from '../../testing/renderPinMap';
import { NativePinMap } from './NativePinMap';

const SAINT_PETERSBURG = { lat: 59.94, lon: 30.31 };
const COORDINATE_EVENT = { nativeEvent: { coordinate: { latitude: 59.8512344, longitude: 30.4 } } };
const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MapViewMock extends Component {
    animateToRegion = mockAnimateToRegion;
    render = () => this.props.children;
  }
  return {
    __esModule: true,
    default: MapViewMock,
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
});

test("a bundled tile replaces Apple's base map", () => {
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({ uri: 'file:///Rakurs.app/land.png', width: 256, height: 256, scale: 1 });

  renderPinMap(NativePinMap, null);

  expect(screen.UNSAFE_getByType(UrlTile).props).toEqual({
    urlTemplate: 'file:///Rakurs.app/land.png',
    shouldReplaceMapContent: true,
  });
});

test('without a point, the region spans Russia', () => {
  renderPinMap(NativePinMap, null);

  const { longitude, longitudeDelta } = screen.UNSAFE_getByType(MapView).props.initialRegion;

  expect(longitude - longitudeDelta / 2).toBeLessThan(20);
  expect(longitude + longitudeDelta / 2).toBeGreaterThan(180);
});

test('the coast is drawn at its real coordinates', () => {
  renderPinMap(NativePinMap, SAINT_PETERSBURG);

  const vertices = screen.UNSAFE_getAllByType(Polygon).flatMap(({ props }) => props.coordinates);

  const shepelevoLighthouse = {
    latitude: expect.closeTo(59.98, 1),
    longitude: expect.closeTo(29.13, 1),
  };
  expect(vertices).toContainEqual(shepelevoLighthouse);
});

test('a tap reports its coordinate', () => {
  const { onPointChange } = renderPinMap(NativePinMap, null);

  fireEvent(screen.UNSAFE_getByType(MapView), 'press', COORDINATE_EVENT);

  expect(onPointChange).toHaveBeenCalledWith({ lat: 59.851234, lon: 30.4 });
});

test('dropping the pin reports its coordinate', () => {
  const { onPointChange } = renderPinMap(NativePinMap, SAINT_PETERSBURG);

  fireEvent(screen.UNSAFE_getByProps({ draggable: true }), 'dragEnd', COORDINATE_EVENT);

  expect(onPointChange).toHaveBeenCalledWith({ lat: 59.851234, lon: 30.4 });
});

test('labels follow the region', () => {
  renderPinMap(NativePinMap, SAINT_PETERSBURG);

  const moscowRegion = { latitude: 55.75, longitude: 37.62, latitudeDelta: 0.4, longitudeDelta: 1 };
  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', moscowRegion);

  expect(screen.getByText('Khimki')).toBeOnTheScreen();
  expect(screen.queryByText('Saint Petersburg')).not.toBeOnTheScreen();
});

test('the map moves to a point that was set from outside', () => {
  const { setPoint } = renderPinMap(NativePinMap, null);

  setPoint(SAINT_PETERSBURG);

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith({
    latitude: expect.closeTo(59.94),
    longitude: expect.closeTo(30.31),
    latitudeDelta: expect.closeTo(0.33),
    longitudeDelta: expect.closeTo(0.99),
  });
});

test('Zoom in halves the span of the region', () => {
  renderPinMap(NativePinMap, SAINT_PETERSBURG);

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

  expect(mockAnimateToRegion.mock.lastCall[0].longitudeDelta).toBeCloseTo(0.494);
});
