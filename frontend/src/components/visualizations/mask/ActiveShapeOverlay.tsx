import { buildMaskPath, type MaskShape, type MaskSize } from '@gablebid/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/theme';

import { MASK_OVERLAY_OPACITY } from './MaskOverlay';

interface ActiveShapeOverlayProps {
  shape: MaskShape;
  size: MaskSize;
  /** Lines and handles are divided by the zoom scale, to keep their size on the screen. */
  zoomScale: number;
}

/** The stroke or outline that is being drawn. It is separate so that the mask need not be redrawn. */
export function ActiveShapeOverlay({ shape, size, zoomScale }: ActiveShapeOverlayProps): ReactNode {
  const colors = useColors();
  const path = buildMaskPath(
    shape,
    size,
    shape.operation === 'add' ? colors.primaryFill : colors.mediaBackground,
  );
  if (shape.strokeWidth !== null) {
    return (
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path
          {...path}
          opacity={MASK_OVERLAY_OPACITY}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path
        {...path}
        fillOpacity={MASK_OVERLAY_OPACITY / 2}
        stroke={colors.onMedia}
        strokeWidth={2 / zoomScale}
        strokeLinejoin="round"
      />
      {compact([shape.points[0], shape.points.at(-1)]).map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x * size.width}
          cy={y * size.height}
          r={(index === 0 ? 7 : 4) / zoomScale}
          fill={colors.primaryFill}
          stroke={colors.onMedia}
          strokeWidth={2 / zoomScale}
        />
      ))}
    </Svg>
  );
}
