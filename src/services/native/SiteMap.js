import Constants from 'expo-constants';
import { Platform, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const SPAN_DEGREES = 0.004;

/** A static map whose size `className` sets. Without a maps key it renders nothing. */
export function SiteMap({ lat, lng, pinColor, className }) {
  // Mounting a Google map without a key crashes the app.
  if (!Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]) return null;
  const coordinate = { latitude: lat, longitude: lng };
  return (
    // liteMode exists only on Android, so touches are blocked to keep the map static on iOS.
    <View aria-hidden className={className} style={{ pointerEvents: 'none' }}>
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
