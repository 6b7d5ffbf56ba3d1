import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';

import type { HomeMapProps } from '@/application/services/home-map';
import { HomePin } from '@/components/home-pin';
import { durations, tones } from '@/design-system';

const METERS_PER_LATITUDE_DEGREE = 111_320;
// The height of the map, in radii of the home's circle, once the camera has reached street level.
const VISIBLE_RADIUS_COUNT = 3;
// A tap on a zoomed-out map is imprecise, so each one zooms in by only this factor.
const TAP_ZOOM_FACTOR = 8;
const CIRCLE_FILL_COLOR = `${tones.info.accent}24`;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function createRegion(center: LatLng, spanDegrees: number): Region {
  return { ...center, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

export function NativeHomeMap({ pin, radiusM, onPinChange }: HomeMapProps) {
  const mapRef = useRef<MapView>(null);
  const visibleSpanRef = useRef(90);
  const pickedCenterRef = useRef<LatLng>(undefined);
  const [isReady, setIsReady] = useState(false);

  const { lat, lon } = pin ?? {};
  const center = pin && { latitude: pin.lat, longitude: pin.lon };
  const streetSpan = (radiusM * VISIBLE_RADIUS_COUNT) / METERS_PER_LATITUDE_DEGREE;
  const [initialRegion] = useState(center && createRegion(center, streetSpan));

  useEffect(() => {
    if (!isReady || lat === undefined || lon === undefined) return;

    const picked = pickedCenterRef.current;
    const wasPickedOnMap = picked?.latitude === lat && picked.longitude === lon;
    const visibleSpan = visibleSpanRef.current;
    const closerSpan = Math.min(visibleSpan, Math.max(streetSpan, visibleSpan / TAP_ZOOM_FACTOR));
    const span = wasPickedOnMap ? closerSpan : streetSpan;
    mapRef.current?.animateToRegion(
      createRegion({ latitude: lat, longitude: lon }, span),
      durations.screen,
    );
  }, [isReady, lat, lon, streetSpan]);

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    pickedCenterRef.current = coordinate;
    onPinChange({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      userInterfaceStyle="dark"
      // On Android a tap on a place's label would otherwise not reach `onPress`.
      poiClickEnabled={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={({ latitudeDelta }) => {
        visibleSpanRef.current = latitudeDelta;
      }}
      onPress={movePin}
      style={StyleSheet.absoluteFill}
    >
      {center && (
        <Circle
          center={center}
          radius={radiusM}
          fillColor={CIRCLE_FILL_COLOR}
          strokeColor={tones.info.accent}
          strokeWidth={1.5}
        />
      )}
      {center && (
        <Marker draggable anchor={CENTER_ANCHOR} coordinate={center} onDragEnd={movePin}>
          <HomePin />
        </Marker>
      )}
    </MapView>
  );
}
