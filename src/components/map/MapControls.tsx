import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapPadding } from '@/domain/map/types';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/worldCamera';
import type { MapCameraControl } from '@/hooks/maps/useMapCamera';
import type { TileMapState } from '@/hooks/maps/useTileMap';
import { FlatIconButton } from '../ui/IconButton';
import { MapButton, MapButtonGroup } from './MapButton';
import { MapOverlay } from './MapOverlay';
import { MapScale } from './MapScale';

/** Google's terms require its logo, in the bottom left corner, to stay visible. */
const GOOGLE_LOGO_WIDTH = 72;

export interface MapSlots {
  /** The screen's own buttons, above those of the map. */
  controls?: ReactNode;
  /** A chip above the scale bar. */
  badge?: ReactNode;
}

interface MapControlsProps extends MapSlots {
  control: MapCameraControl;
  tileMap: TileMapState;
  padding: MapPadding;
  canRecenter: boolean;
}

/** The scale bar and the buttons. On a low map, the column of buttons wraps to the left. */
export function MapControls({
  control,
  tileMap,
  padding,
  canRecenter,
  controls,
  badge,
}: MapControlsProps): ReactNode {
  const { camera, zoomBy } = control;
  return (
    <MapOverlay style={padding}>
      <MapOverlay className="bottom-1.5 left-2.5 right-16 items-start gap-1">
        {badge}
        <MapScale location={camera} marginLeft={tileMap.isShown ? GOOGLE_LOGO_WIDTH : 0} />
      </MapOverlay>
      <MapOverlay className="bottom-7 left-2 right-2 top-2 flex-col-reverse flex-wrap-reverse content-start items-center gap-2">
        <MapButtonGroup>
          <FlatIconButton
            icon="add"
            label="Zoom in"
            isDisabled={camera.zoom >= MAX_ZOOM}
            onPress={() => zoomBy(1)}
          />
          <View className="mx-2.5 h-px bg-edge" />
          <FlatIconButton
            icon="remove"
            label="Zoom out"
            isDisabled={camera.zoom <= MIN_ZOOM}
            onPress={() => zoomBy(-1)}
          />
        </MapButtonGroup>
        {controls}
        {tileMap.toggleMapStyle && (
          <MapButton
            icon="layers-outline"
            label={tileMap.isShown ? 'Show offline map' : 'Show Google map'}
            onPress={tileMap.toggleMapStyle}
          />
        )}
        {canRecenter && control.isMoved && (
          <MapButton icon="locate" label="Recentre" tone="accent" onPress={control.recenter} />
        )}
      </MapOverlay>
    </MapOverlay>
  );
}
