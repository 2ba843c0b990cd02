import type { Camera, LatLng } from 'react-native-maps';
import type { Coordinate } from '@/domain/geo/coordinate';
import { aimCamera, getCameraTarget } from '@/domain/map/camera';
import type { MapCamera, MapPadding } from '@/domain/map/types';
import { MIN_ZOOM } from '@/domain/map/worldCamera';

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

/** Google centers its camera inside the padding, whereas a `MapCamera` is the center of the whole view. */
export function convertToGoogleCamera(camera: MapCamera, padding: MapPadding): Camera {
  const center = convertToLatLng(getCameraTarget(camera, padding));
  return { center, zoom: camera.zoom, heading: camera.headingDeg, pitch: 0 };
}

export function convertFromGoogleCamera(
  { center, zoom = MIN_ZOOM, heading }: Camera,
  padding: MapPadding,
): MapCamera {
  return aimCamera({ ...convertToCoordinate(center), zoom, headingDeg: heading }, padding);
}
