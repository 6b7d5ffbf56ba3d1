import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import type { HomeMapProps } from '@/application/services/home-map';
import type { Coordinates } from '@/application/services/location';
import { HomePin } from '@/components/home-pin';
import { sizes, tones } from '@/design-system';

import { sampleHomeCoordinates } from '../stand-ins/location';

const PIXELS_PER_METER = 0.54;
const PIXELS_PER_LATITUDE = 111_320 * PIXELS_PER_METER;
const PIXELS_PER_LONGITUDE =
  PIXELS_PER_LATITUDE * Math.cos((sampleHomeCoordinates.lat * Math.PI) / 180);
const ROAD_COLOR = '#2F363F';

/** The distance of `pin` from `origin`, in pixels to the right and down. */
function getPixelOffset(pin: Coordinates, origin: Coordinates) {
  return {
    x: (pin.lon - origin.lon) * PIXELS_PER_LONGITUDE,
    y: (origin.lat - pin.lat) * PIXELS_PER_LATITUDE,
  };
}

/** A drawing of streets that keeps the pin in view, in place of react-native-maps. */
export function DrawnHomeMap({ pin, radiusM, onPinChange }: HomeMapProps) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const [origin, setOrigin] = useState(pin ?? sampleHomeCoordinates);
  const offset = pin && getPixelOffset(pin, origin);
  const point = offset && { x: width / 2 + offset.x, y: height / 2 + offset.y };

  const isPinOutOfView =
    offset && (Math.abs(offset.x) > width / 2 || Math.abs(offset.y) > height / 2);
  if (isPinOutOfView) setOrigin(pin);

  function movePin({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    if (locationX <= 0 || locationX >= width || locationY <= 0 || locationY >= height) return;
    onPinChange({
      lat: origin.lat - (locationY - height / 2) / PIXELS_PER_LATITUDE,
      lon: origin.lon + (locationX - width / 2) / PIXELS_PER_LONGITUDE,
    });
  }

  return (
    <View
      testID="home-map"
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={movePin}
      onResponderMove={movePin}
      style={[StyleSheet.absoluteFill, styles.map]}
    >
      <Svg width="100%" height="100%" aria-hidden>
        <Ellipse cx={30} cy={260} rx={100} ry={78} fill="#15322A" />
        <Path
          d="M0 68 600 12M0 156l600-40M90 0l40 320M252 0l20 320"
          stroke={ROAD_COLOR}
          strokeWidth={10}
        />
        <Path
          d="M120 214l480-40M26 0l20 154M170 0l12 142M322 0l22 320M430 0l26 320"
          stroke={ROAD_COLOR}
          strokeWidth={4}
        />
        {point && (
          <Circle
            cx={point.x}
            cy={point.y}
            r={radiusM * PIXELS_PER_METER}
            fill={tones.info.accent}
            fillOpacity={0.14}
            stroke={tones.info.accent}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      {point && (
        <View style={[styles.pin, { left: point.x, top: point.y }]}>
          <HomePin />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { backgroundColor: '#1A1F25' },
  pin: { position: 'absolute', margin: -sizes.iconDisc / 2 },
});
