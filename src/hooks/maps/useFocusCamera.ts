import { useMemo, useState } from 'react';
import { getBounds, type Bounds } from '@/domain/geo/bounds';
import { wrapDegrees, type Coordinate } from '@/domain/geo/coordinate';
import { aimCamera, fitCamera } from '@/domain/map/camera';
import type { MapCamera, MapFocus, MapLine, MapPadding, MapPosition, MapSize } from '@/domain/map/types';

/** Room for markers around a fitted line, for the zoom buttons on its right and for the scale bar below. */
const FIT_MARGIN: MapPadding = { top: 24, right: 68, bottom: 40, left: 36 };
/** With the heading up, the runner is centered below this part of the view, to show more of what is ahead. */
const LOOK_AHEAD_FRACTION = 0.28;
/** Smaller changes of heading are GPS noise, and would make the map wobble. */
const MIN_ROTATION_DEG = 10;
const WORLD_CAMERA: MapCamera = { lat: 30, lon: 0, zoom: 2, headingDeg: 0 };

export interface FocusOptions {
  focus: MapFocus;
  position: MapPosition | null;
  lines: readonly MapLine[];
  size: MapSize;
  padding: MapPadding;
}

function fitContent(bounds: Bounds, size: MapSize, padding: MapPadding): MapCamera {
  return fitCamera(bounds, size, {
    top: padding.top + FIT_MARGIN.top,
    right: padding.right + FIT_MARGIN.right,
    bottom: padding.bottom + FIT_MARGIN.bottom,
    left: padding.left + FIT_MARGIN.left,
  });
}

/** Ignores small changes of `headingDeg`, and keeps the last value while it is null. */
function useSteadyHeading(headingDeg: number | null): number {
  const [steadyHeadingDeg, setSteadyHeadingDeg] = useState(headingDeg ?? 0);
  if (headingDeg === null || Math.abs(wrapDegrees(headingDeg - steadyHeadingDeg)) < MIN_ROTATION_DEG) {
    return steadyHeadingDeg;
  }
  setSteadyHeadingDeg(headingDeg);
  return headingDeg;
}

function getFitPoints({ focus, position, lines }: FocusOptions): readonly Coordinate[] | undefined {
  if (focus.mode === 'fit') return focus.points;
  if (focus.mode === 'free' || position) return undefined;
  return (lines.find(({ kind }) => kind === 'route') ?? lines[0])?.points;
}

/** Returns the camera that shows the focus. Its identity changes only with its values. */
export function useFocusCamera(options: FocusOptions, followZoom: number): MapCamera {
  const { focus, position, size, padding } = options;
  const steadyHeadingDeg = useSteadyHeading(position?.headingDeg ?? null);
  const fitPoints = getFitPoints(options);
  const fitBounds = useMemo(() => (fitPoints?.length ? getBounds(fitPoints) : null), [fitPoints]);

  function getCamera(): MapCamera {
    if (focus.mode === 'free') return aimCamera({ ...focus.location, headingDeg: 0 }, padding);
    if (fitBounds) return fitContent(fitBounds, size, padding);
    if (!position) return WORLD_CAMERA;
    const isHeadingUp = focus.mode === 'follow' && focus.isHeadingUp;
    const lookAheadPx = isHeadingUp ? (size.height - padding.top - padding.bottom) * LOOK_AHEAD_FRACTION : 0;
    const target = { ...position, zoom: followZoom, headingDeg: isHeadingUp ? steadyHeadingDeg : 0 };
    return aimCamera(target, { ...padding, top: padding.top + lookAheadPx });
  }

  const { lat, lon, zoom, headingDeg } = getCamera();
  return useMemo(() => ({ lat, lon, zoom, headingDeg }), [lat, lon, zoom, headingDeg]);
}
