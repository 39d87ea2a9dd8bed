import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { nativeMap } from './nativeMap';

const mockMethods = { setFeatureState: jest.fn(), easeTo: jest.fn() };

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');

  function createMockComponent(testID) {
    return function MockComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMethods);
      return <View testID={testID} {...props} />;
    };
  }

  const names = ['Map', 'Camera', 'GeoJSONSource', 'Layer', 'Marker'];
  return Object.fromEntries(names.map((name) => [name, createMockComponent(name)]));
});

const { MapView, GeoJsonSource, Marker } = nativeMap;
const CAMERA = { center: [8, 50], zoom: 13, bearing: 70 };
const OPEN = { faultState: 'open' };

function TestMap({ states = [], ...props }) {
  return (
    <MapView initialCamera={CAMERA} {...props}>
      <GeoJsonSource id="lights" data="{}" layers={[]} featureStates={new Map(states)} />
    </MapView>
  );
}

function emitMapEvent(name, nativeEvent = null) {
  return fireEvent(screen.getByTestId('Map'), name, { nativeEvent });
}

async function renderLoadedMap(states) {
  await render(<TestMap states={states} />);
  await emitMapEvent('didFinishLoadingMap');
  mockMethods.setFeatureState.mockClear();
}

beforeEach(() => {
  mockMethods.setFeatureState.mockReset().mockResolvedValue();
});

test('holds feature state back until the map has loaded', async () => {
  await render(<TestMap states={[[1, OPEN]]} />);
  expect(mockMethods.setFeatureState).not.toHaveBeenCalled();

  await emitMapEvent('didFinishLoadingMap');

  expect(mockMethods.setFeatureState.mock.calls).toEqual([[{ id: 1 }, OPEN]]);
});

test('makes one native call for one new feature state', async () => {
  await renderLoadedMap([[1, OPEN]]);

  await screen.rerender(<TestMap states={[1, 2].map((id) => [id, OPEN])} />);

  expect(mockMethods.setFeatureState.mock.calls).toEqual([[{ id: 2 }, OPEN]]);
});

test('writes every feature state again when the renderer is recreated', async () => {
  await renderLoadedMap([[1, OPEN]]);

  await emitMapEvent('willStartRenderingMap');

  expect(mockMethods.setFeatureState.mock.calls).toEqual([[{ id: 1 }, OPEN]]);
});

test('repeats a write that was rejected because the source was not attached', async () => {
  mockMethods.setFeatureState.mockRejectedValueOnce({ code: 'source_not_attached' });
  await render(<TestMap states={[[1, OPEN]]} />);
  await emitMapEvent('willStartRenderingMap');

  await emitMapEvent('didFinishLoadingMap');

  expect(mockMethods.setFeatureState).toHaveBeenCalledTimes(2);
});

test('reports the position of a press', async () => {
  const onPress = jest.fn();
  await render(<TestMap onPress={onPress} />);

  await emitMapEvent('press', { lngLat: [8.1, 50.2], point: [10, 20] });

  expect(onPress).toHaveBeenCalledWith([8.1, 50.2]);
});

test('a press on a marker with a handler does not bubble to the map', async () => {
  const [onPress, stopPropagation] = [jest.fn(), jest.fn()];
  await render(<Marker position={[8, 50]} onPress={onPress} />);

  await fireEvent.press(screen.getByTestId('Marker'), { stopPropagation });

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(stopPropagation).toHaveBeenCalledTimes(1);
});

test("reports a gesture, but not the app's own camera movement", async () => {
  const onGestureStart = jest.fn();
  await render(<TestMap onGestureStart={onGestureStart} />);

  await emitMapEvent('regionWillChange', { userInteraction: false });
  await emitMapEvent('regionWillChange', { userInteraction: true });

  expect(onGestureStart).toHaveBeenCalledTimes(1);
});

test('reports the camera when a movement ends', async () => {
  const onCameraIdle = jest.fn();
  await render(<TestMap onCameraIdle={onCameraIdle} />);

  await emitMapEvent('regionDidChange', { ...CAMERA, pitch: 0, bounds: [7, 49, 9, 51], animated: false });

  expect(onCameraIdle).toHaveBeenCalledWith({ center: [8, 50], zoom: 13, bearing: 70 });
});

test('eases the native camera to a requested position', async () => {
  const ref = createRef();
  await render(<TestMap ref={ref} />);

  ref.current.moveCamera({ center: [9, 51], zoom: 17, bearing: 0 });

  expect(mockMethods.easeTo).toHaveBeenCalledWith({ center: [9, 51], zoom: 17, bearing: 0 });
});
