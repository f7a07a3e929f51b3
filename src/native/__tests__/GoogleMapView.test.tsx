import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import GoogleMapView from '../GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const MARKER = { key: 'visit-1', lat: 52.1, lng: -1.5, icon: <Text>1</Text> };
const NEXT_CENTER = { lat: 53, lng: -2 };
const NEXT_CAMERA = { center: { latitude: 53, longitude: -2 } };

function buildMap(props) {
  return (
    <GoogleMapView
      center={{ lat: 52, lng: 0 }}
      markers={[]}
      colorScheme="light"
      isInteractive
      {...props}
    />
  );
}

function renderMap(props) {
  const commands = { animateCamera: jest.fn(), setCamera: jest.fn() };
  render(buildMap(props), { createNodeMock: () => commands });
  return commands;
}

function getMap() {
  return screen.UNSAFE_getByType(MapView);
}

function getMarker() {
  return screen.UNSAFE_getByType(Marker);
}

beforeEach(() => useReducedMotion.mockReturnValue(false));

test('starts a Google map at the centre', () => {
  renderMap();

  expect(getMap().props).toMatchObject({
    provider: 'google',
    initialCamera: { center: { latitude: 52, longitude: 0 } },
  });
});

test('animates to a new centre', () => {
  const { animateCamera } = renderMap();
  fireEvent(getMap(), 'mapReady');

  screen.rerender(buildMap({ center: NEXT_CENTER }));

  expect(animateCamera).toHaveBeenLastCalledWith(NEXT_CAMERA);
});

test('moves to a centre that changed before the map was ready', () => {
  const { animateCamera } = renderMap();
  screen.rerender(buildMap({ center: NEXT_CENTER }));

  fireEvent(getMap(), 'mapReady');

  expect(animateCamera.mock.calls).toEqual([[NEXT_CAMERA]]);
});

test('leaves the camera alone when it renders again with an equal centre', () => {
  const { animateCamera } = renderMap();
  fireEvent(getMap(), 'mapReady');
  animateCamera.mockClear();

  screen.rerender(buildMap());

  expect(animateCamera).not.toHaveBeenCalled();
});

test('moves without animation when motion is reduced', () => {
  useReducedMotion.mockReturnValue(true);
  const { setCamera } = renderMap();
  fireEvent(getMap(), 'mapReady');

  screen.rerender(buildMap({ center: NEXT_CENTER }));

  expect(setCamera).toHaveBeenLastCalledWith(NEXT_CAMERA);
});

test('follows the dark colour scheme', () => {
  renderMap({ colorScheme: 'dark' });

  expect(getMap().props.userInterfaceStyle).toBe('dark');
});

test('takes no touches when it is not interactive', () => {
  renderMap({ isInteractive: false });

  expect(screen.root.props.pointerEvents).toBe('none');
});

test('centres a marker on its coordinates', () => {
  renderMap({ markers: [MARKER] });

  expect(getMarker().props).toMatchObject({
    coordinate: { latitude: 52.1, longitude: -1.5 },
    anchor: { x: 0.5, y: 0.5 },
  });
});

test('reports a press on a marker', () => {
  const onPress = jest.fn();
  renderMap({ markers: [{ ...MARKER, onPress }] });

  fireEvent.press(getMarker());

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('stops rasterising a marker after a second', () => {
  renderMap({ markers: [MARKER] });

  act(() => jest.advanceTimersByTime(1000));

  expect(getMarker().props.tracksViewChanges).toBe(false);
});
