import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { Platform } from 'react-native';
import type { MapViewProps } from '../../interfaces';
import { NativeMapView } from '../NativeMapView';

const mockIsFocused = jest.fn(() => true);
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => mockIsFocused(),
}));

beforeEach(() => mockIsFocused.mockReturnValue(true));

const mockFit = jest
  .spyOn(MapView.prototype, 'fitToCoordinates')
  .mockImplementation();

function buildViewport(revision = 0) {
  return {
    coordinates: [
      { lat: 45.7, lon: 5.9 },
      { lat: 45.6, lon: 6 },
    ],
    padding: { top: 0, right: 32, bottom: 0, left: 32 },
    revision,
  };
}

function fireMapEvent(eventName: string, ...eventArguments: object[]) {
  fireEvent(screen.UNSAFE_getByType(MapView), eventName, ...eventArguments);
}

function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(<NativeMapView viewport={buildViewport()} {...props} />);
  fireMapEvent('layout', { nativeEvent: { layout: { width: 320 } } });
  fireMapEvent('mapReady');
}

it('does not fit a map that has no size yet', () => {
  render(<NativeMapView viewport={buildViewport()} />);

  fireMapEvent('mapReady');

  expect(mockFit).not.toHaveBeenCalled();
});

it('fits the coordinates without animation once ready', () => {
  renderReadyMap();

  expect(mockFit).toHaveBeenCalledWith(
    [
      { latitude: 45.6, longitude: 5.9 },
      { latitude: 45.7, longitude: 6 },
    ],
    { animated: false },
  );
});

it('leaves the camera alone for an equal viewport', () => {
  renderReadyMap();

  screen.rerender(<NativeMapView viewport={buildViewport()} />);

  expect(mockFit).toHaveBeenCalledTimes(1);
});

it('fits again when the revision changes', () => {
  renderReadyMap();

  screen.rerender(<NativeMapView viewport={buildViewport(1)} />);

  expect(mockFit).toHaveBeenCalledTimes(2);
});

it('reports zoom 10 when 256 points show 1/1024 of the world', () => {
  const onZoomChange = jest.fn();
  renderReadyMap({ onZoomChange });

  fireMapEvent('regionChangeComplete', { longitudeDelta: 360 / 1024 }, {});

  expect(onZoomChange).toHaveBeenCalledWith(10);
});

it('reports the centre of a camera that Google Maps says the user moved', () => {
  const onCameraMove = jest.fn();
  renderReadyMap({ onCameraMove });

  fireMapEvent(
    'regionChangeComplete',
    { latitude: 45.7, longitude: 5.9 },
    { isGesture: true },
  );

  expect(onCameraMove).toHaveBeenCalledWith({
    center: { lat: 45.7, lon: 5.9 },
    isGesture: true,
  });
});

it('counts only the move that follows a drag as a gesture on Apple Maps', () => {
  const onCameraMove = jest.fn();
  renderReadyMap({ onCameraMove });

  fireMapEvent('panDrag');
  fireMapEvent('regionChangeComplete', {}, { isGesture: false });
  fireMapEvent('regionChangeComplete', {}, { isGesture: false });

  expect(onCameraMove.mock.calls).toMatchObject([
    [{ isGesture: true }],
    [{ isGesture: false }],
  ]);
});

it('does not report a marker press as a map press', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  fireMapEvent('press', { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

it('counts the safe area once in the padding', () => {
  const padding = { top: 120, right: 32, bottom: 500, left: 32 };
  renderReadyMap({ viewport: { ...buildViewport(), padding } });

  fireEvent(screen.UNSAFE_getByType(SafeAreaListener), 'change', {
    insets: { top: 59, right: 0, bottom: 34, left: 0 },
  });

  expect(screen.UNSAFE_getByType(MapView).props.mapPadding).toMatchObject(
    Platform.select({
      ios: { top: 61, bottom: 466 },
      android: { top: 120, bottom: 500 },
    }),
  );
});

it('unmounts a map whose screen is left before it is ready', () => {
  render(<NativeMapView viewport={buildViewport()} />);

  mockIsFocused.mockReturnValue(false);
  screen.rerender(<NativeMapView viewport={buildViewport()} />);

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

it('keeps a ready map when its screen is left', () => {
  renderReadyMap();

  mockIsFocused.mockReturnValue(false);
  screen.rerender(<NativeMapView viewport={buildViewport()} />);

  expect(screen.UNSAFE_queryByType(MapView)).not.toBeNull();
});
