import type { MapStyleElement } from 'react-native-maps';
import { PALETTES, type ColorScheme } from '@/constants/theme';

/** Features that only the tiles have, so the palette has no color for them. */
const TERRAIN_COLORS = {
  dark: { park: '#16200f', water: '#0c2229' },
  light: { park: '#e3efd3', water: '#cfe8f2' },
};

function createStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const palette = PALETTES[colorScheme];
  const { park, water } = TERRAIN_COLORS[colorScheme];
  return [
    { elementType: 'geometry', stylers: [{ color: palette.mapBackground }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.secondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.mapBackground }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.mapRoad }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: palette.mapGrid }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

/** Gives the tiles the colors of the SVG map, so that the route stands out on both. */
export const GOOGLE_MAP_STYLES = { dark: createStyle('dark'), light: createStyle('light') };
