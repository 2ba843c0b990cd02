import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { unprojectPoint, type Point } from '@/domain/geo/projection';
import type { MapFrame } from '@/domain/map/frame';
import type { MapSize } from '@/domain/map/types';
import { moveCamera } from '@/domain/map/worldCamera';
import { useWayDrawings } from '@/hooks/maps/useWayDrawings';
import type { MapViewProps } from '@/ports/maps';
import { MapCaption } from '../MapCaption';
import { FrameLayer } from './FrameLayer';
import { GroundLayer } from './GroundLayer';
import { LineLayer } from './LineLayer';
import { SvgMapMarker } from './SvgMapMarker';
import { useCameraGestures } from './useCameraGestures';
import { useLiveCamera } from './useLiveCamera';

const MAX_TAP_DISTANCE_PX = 10;

interface SvgMapProps extends MapViewProps {
  frame: MapFrame;
  size: MapSize;
}

/** The map that needs no tiles. It draws `frame` once and transforms that drawing on the UI thread. */
export function SvgMap(props: SvgMapProps): ReactNode {
  const { frame, size, padding, markers, onPress, onMarkerPress, onMarkerDragEnd } = props;
  const drawings = useWayDrawings(frame);
  const liveCamera = useLiveCamera(props.camera, props.isCameraFromGesture);
  const cameraGesture = useCameraGestures(liveCamera, size, props);

  function reportPress({ x, y }: Point): void {
    const screenOffset = { x: x - size.width / 2, y: y - size.height / 2 };
    onPress?.(unprojectPoint(moveCamera(liveCamera.get(), screenOffset)));
  }

  const tap = useTapGesture({
    testID: 'map-tap',
    enabled: onPress !== undefined,
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE_PX,
    onActivate: reportPress,
  });

  return (
    <View testID="svg-map" className="absolute inset-0 bg-map-background">
      <GestureDetector gesture={cameraGesture} touchAction={props.isPanEnabled ? 'none' : 'pan-y'}>
        <View collapsable={false} style={size}>
          <GestureDetector gesture={tap}>
            <View collapsable={false} style={size}>
              <FrameLayer frame={frame} liveCamera={liveCamera}>
                {drawings && <GroundLayer frame={frame} drawings={drawings} />}
                <LineLayer frame={frame} lines={props.lines} />
              </FrameLayer>
            </View>
          </GestureDetector>
          {markers.map((marker) => (
            <SvgMapMarker
              key={marker.id}
              marker={marker}
              liveCamera={liveCamera}
              onMarkerPress={onMarkerPress}
              onMarkerDragEnd={onMarkerDragEnd}
            >
              {props.renderMarker(marker)}
            </SvgMapMarker>
          ))}
        </View>
      </GestureDetector>
      {drawings && drawings.length > 0 && (
        <View
          className="absolute mb-1.5 mr-2"
          style={{ right: padding.right, bottom: padding.bottom, pointerEvents: 'none' }}
        >
          <MapCaption text="© OpenStreetMap" />
        </View>
      )}
    </View>
  );
}
