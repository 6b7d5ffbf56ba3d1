import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { Coordinates } from '@/application/services/location';

import { NativeHomeMap } from './native-home-map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');

  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }

  return {
    __esModule: true,
    default: MapView,
    Circle: (props: object) => <View testID="circle" {...props} />,
    Marker: (props: object) => <View testID="marker" {...props} />,
  };
});

const coordinate = { latitude: 40.74, longitude: -73.99 };

function ControlledMap({ externalPin }: { externalPin?: Coordinates }) {
  const [pickedPin, setPickedPin] = useState<Coordinates>();
  return <NativeHomeMap pin={pickedPin ?? externalPin} radiusM={150} onPinChange={setPickedPin} />;
}

function renderReadyMap(latitudeDelta: number, externalPin?: Coordinates) {
  render(<ControlledMap externalPin={externalPin} />);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { latitudeDelta });
}

function getCameraTarget() {
  return mockAnimateToRegion.mock.lastCall[0];
}

it('moves the camera to street level for a pin from the phone’s location', () => {
  renderReadyMap(80);

  screen.rerender(<ControlledMap externalPin={{ lat: 40.74, lon: -73.99 }} />);

  expect(getCameraTarget()).toMatchObject({
    ...coordinate,
    latitudeDelta: expect.closeTo(0.004, 3),
  });
});

it('waits for the map before moving the camera', () => {
  render(<ControlledMap externalPin={{ lat: 40.74, lon: -73.99 }} />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it.each([
  ['zooms in one step from a wide view', 80, 10],
  ['keeps a view closer than street level', 0.001, 0.001],
])('%s after a tap', (_, visibleDelta, expected) => {
  renderReadyMap(visibleDelta);

  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { coordinate } });

  expect(getCameraTarget()).toMatchObject({ ...coordinate, latitudeDelta: expected });
});

it('moves the circle with a dragged marker', () => {
  renderReadyMap(0.004, { lat: 40, lon: -73 });

  fireEvent(screen.getByTestId('marker'), 'dragEnd', { nativeEvent: { coordinate } });

  expect(screen.getByTestId('circle').props).toMatchObject({ center: coordinate, radius: 150 });
});
