import Constants from 'expo-constants';
import { Platform, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const SPAN_DEGREES = 0.004;

/** A static map that fills its parent. Without a maps key it renders `fallback`. */
export function SiteMap({ lat, lng, pinColor, fallback }) {
  // Mounting a Google map without a key crashes the app.
  if (!Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]) return fallback;
  const coordinate = { latitude: lat, longitude: lng };
  return (
    // liteMode exists only on Android, so touches are blocked to keep the map static on iOS.
    <View style={{ flex: 1, pointerEvents: 'none' }}>
      <MapView
        // initialRegion is read once, and a recycled list row changes the coordinates.
        key={`${lat},${lng}`}
        style={{ flex: 1 }}
        provider={PROVIDER_GOOGLE}
        liteMode
        toolbarEnabled={false}
        initialRegion={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      >
        <Marker coordinate={coordinate} pinColor={pinColor} />
      </MapView>
    </View>
  );
}
