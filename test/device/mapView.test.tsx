import { BELOW_LABELS } from '@evenway/core';
import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
} from '@maplibre/maplibre-react-native';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { NativeMapView } from '../../mobile/src/device/map/NativeMapView.tsx';
import { setAppState, startPhone } from './phone.ts';

const { MLRNCameraModule, MLRNMapViewModule, RNCNetInfo } = NativeModules;
const VIEW = { center: [127, 37.5], zoom: 15, bounds: [126, 37, 128, 38] };
const NO_FEATURES = { type: 'FeatureCollection', features: [] };
const props = {
  ref: createRef(),
  styleUrl: 'https://evenway.example/light.json',
  landColor: 'beige',
  initialCamera: { center: { lat: 37.5, lng: 127 }, zoom: 15 },
  overlays: [
    {
      id: 'walker',
      data: NO_FEATURES,
      layers: [{ id: 'track', type: 'line' }],
    },
    {
      id: 'pins',
      data: NO_FEATURES,
      pressable: true,
      layers: [
        { id: 'discs', type: 'circle' },
        { id: 'icons', type: 'symbol' },
      ],
    },
  ],
  interactive: true,
  onRegionChange: jest.fn(),
  onPress: jest.fn(),
};

const propsOf = memoized =>
  screen
    .UNSAFE_queryAllByType(memoized.type ?? memoized)
    .map(node => node.props);
const mapProps = () => propsOf(MapLibreMap)[0];
const network = online => ({
  isConnected: online,
  isInternetReachable: online,
});

/** The library mounts its native view once it has a size. */
const layOut = () =>
  act(async () =>
    screen.UNSAFE_root.findAll(node => node.props.onLayout)[0].props.onLayout(),
  );

async function mapSends(event, nativeEvent?) {
  await act(async () => mapProps()[event]({ nativeEvent }));
  await layOut();
}

async function emitNetworkChange(online) {
  await act(async () =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network(online)),
  );
  await layOut();
}

beforeEach(async () => {
  startPhone('ios');
  // The test renderer gives native views no tag.
  jest
    .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue(() => 1);
  MLRNMapViewModule.getViewState.mockResolvedValue(VIEW);
  RNCNetInfo.getCurrentState.mockResolvedValue(network(false));
  render(<NativeMapView {...props} />);
  await layOut();
});

test('reports the region once loaded and after each move, never before', async () => {
  await mapSends('onRegionDidChange', { ...VIEW, center: [0, 0] });
  await mapSends('onDidFinishLoadingStyle');
  await mapSends('onRegionDidChange', { ...VIEW, userInteraction: true });
  const region = {
    ...props.initialCamera,
    bounds: { west: 126, south: 37, east: 128, north: 38 },
  };
  expect(props.onRegionChange.mock.calls).toEqual([
    [{ ...region, byGesture: false }],
    [{ ...region, byGesture: true }],
  ]);
});

test('adds up the moves asked for before the map has loaded', async () => {
  props.ref.current.moveTo({ center: { lat: 1, lng: 2 } }, 300);
  props.ref.current.moveTo({ zoom: 17 }, 300);
  expect(MLRNCameraModule.setStop).not.toHaveBeenCalled();
  await mapSends('onDidFinishLoadingStyle');
  expect(MLRNCameraModule.setStop.mock.calls).toEqual([
    [1, { center: [2, 1], zoom: 17 }],
  ]);
});

test('sends only the parts of a move that were given', async () => {
  await mapSends('onDidFinishLoadingStyle');
  props.ref.current.moveTo({ zoom: 17 }, 300);
  expect(MLRNCameraModule.setStop.mock.lastCall[1]).toStrictEqual({
    zoom: 17,
    duration: 300,
    easing: 'ease',
  });

  const padding = { top: 1, right: 2, bottom: 3, left: 4 };
  props.ref.current.moveTo(
    { bounds: { west: 1, south: 2, east: 3, north: 4 }, padding },
    0,
  );
  expect(MLRNCameraModule.setStop.mock.lastCall[1]).toStrictEqual({
    bounds: [1, 2, 3, 4],
    padding,
  });
});

test('a press finds a pressable feature within 48 dp, or nothing', async () => {
  const [walker, pins] = propsOf(GeoJSONSource);
  const event = {
    nativeEvent: { features: [{ id: 'top' }, { id: 'under' }] },
    stopPropagation: jest.fn(),
  };
  pins.onPress(event);
  await mapSends('onPress');
  expect(walker.onPress).toBeUndefined();
  expect(pins.hitbox.left + pins.hitbox.right).toBe(48);
  expect(event.stopPropagation).toHaveBeenCalled();
  expect(props.onPress.mock.calls).toEqual([
    [{ overlayId: 'pins', feature: { id: 'top' } }],
    [null],
  ]);
});

test('draws overlays on plain land until the style can be had', async () => {
  await mapSends('onDidFailLoadingMap');
  expect(mapProps().mapStyle.layers[0].paint).toEqual({
    'background-color': 'beige',
  });
  expect(propsOf(Layer).map(({ id }) => id)).toEqual(['track', 'discs']);

  await emitNetworkChange(true);
  expect(mapProps().mapStyle).toBe(props.styleUrl);
  expect(propsOf(Layer).map(({ id }) => id)).toEqual([
    'track',
    'discs',
    'icons',
  ]);
});

test('inserts lines below the labels, and markers on top', () => {
  expect(propsOf(Layer).map(({ id, beforeId }) => [id, beforeId])).toEqual([
    ['track', BELOW_LABELS],
    ['discs', undefined],
    ['icons', undefined],
  ]);
});

test('the fallback style has the layer that lines are inserted before', async () => {
  await mapSends('onDidFailLoadingMap');
  expect(mapProps().mapStyle.layers.map(({ id }) => id)).toContain(
    BELOW_LABELS,
  );
});

test('retries a style that failed while online on return to the foreground', async () => {
  await mapSends('onDidFailLoadingMap');
  await emitNetworkChange(true);
  await mapSends('onDidFailLoadingMap');
  expect(mapProps().mapStyle).not.toBe(props.styleUrl);

  await act(async () => ['background', 'active'].forEach(setAppState));
  await layOut();
  expect(mapProps().mapStyle).toBe(props.styleUrl);
});

test('keeps a cached style whose refresh fails', async () => {
  await mapSends('onDidFinishLoadingStyle');
  await mapSends('onDidFailLoadingMap');
  expect(mapProps().mapStyle).toBe(props.styleUrl);
});

test('stays where it was panned to when the theme changes', async () => {
  await mapSends('onDidFinishLoadingStyle');
  await mapSends('onRegionDidChange', { ...VIEW, center: [5, 6], zoom: 12 });
  screen.rerender(
    <NativeMapView {...props} styleUrl="https://evenway.example/dark.json" />,
  );
  await layOut();
  expect(propsOf(Camera)[0].initialViewState).toEqual({
    center: [5, 6],
    zoom: 12,
  });
});
