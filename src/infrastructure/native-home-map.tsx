import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';

import type { HomeMapProps } from '@/application/services/home-map';
import { tones } from '@/design-system';

export function NativeHomeMap({ pin, radiusM, onPinChange }: HomeMapProps) {
  const center = pin && { latitude: pin.lat, longitude: pin.lon };

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }) {
    onPinChange({ lat: nativeEvent.coordinate.latitude, lon: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView userInterfaceStyle="dark" onPress={movePin} style={StyleSheet.absoluteFill}>
      {center && <Circle center={center} radius={radiusM} strokeColor={tones.info.accent} />}
      {center && <Marker draggable coordinate={center} onDragEnd={movePin} />}
    </MapView>
  );
}
