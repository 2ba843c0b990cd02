import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** Stands in for react-native-maps with views that expose their props. The map's ref is `getCommands()`. */
export function createNativeMaps(getCommands: () => object) {
  function NativeMapView({ ref, ...props }: ViewProps & { ref: Ref<object> }) {
    useImperativeHandle(ref, getCommands);
    return <View testID="native-map" {...props} />;
  }

  return {
    __esModule: true,
    default: NativeMapView,
    PROVIDER_GOOGLE: 'google',
    Marker: (props: ViewProps) => <View testID="native-marker" {...props} />,
    Polyline: (props: ViewProps) => <View testID="native-polyline" {...props} />,
  };
}
