import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapAdapters } from '@/ports/maps';
import { GoogleMapView } from './GoogleMapView';

export function createMapAdapters(): MapAdapters {
  // Mounting Google Maps without a key crashes the app.
  const hasKey = Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;
  return { mapView: hasKey ? { Component: GoogleMapView } : null };
}
