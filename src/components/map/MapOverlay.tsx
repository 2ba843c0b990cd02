import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

/** Positions controls above a map. A touch between them reaches the map. */
export function MapOverlay({ className = '', style, ...props }: ViewProps): ReactNode {
  return <View className={`absolute ${className}`} style={[styles.overlay, style]} {...props} />;
}
