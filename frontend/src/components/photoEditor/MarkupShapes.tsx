import { MARKUP_COLORS, type PhotoEdit } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { buildArrowPath, layOutText } from './markupGeometry';

// Relative to the longer side of the crop, so that marks look the same at every resolution.
const STROKE_FRACTION = 0.009;

function getOutlineColor(color: string): string {
  return color === MARKUP_COLORS.Black ? MARKUP_COLORS.White : MARKUP_COLORS.Black;
}

/** The marks of `edit` in its own coordinates, each outlined so that it shows on any background. */
export function MarkupShapes({ edit: { crop, marks } }: { edit: PhotoEdit }): ReactNode {
  const strokeWidth = Math.max(crop.width, crop.height) * STROKE_FRACTION;
  return marks.map((mark, markIndex) => {
    const outlineColor = getOutlineColor(mark.color);
    if (mark.type === 'arrow') {
      const path = buildArrowPath(mark.from, mark.to, strokeWidth * 5);
      return (
        <G key={markIndex} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={path} stroke={outlineColor} strokeWidth={strokeWidth * 1.5} />
          <Path d={path} stroke={mark.color} strokeWidth={strokeWidth} />
        </G>
      );
    }
    return layOutText(mark.text, mark.center, crop).map(({ text, ...position }) => (
      <G
        key={`${markIndex}-${position.y}`}
        fontFamily="sans-serif"
        fontWeight="bold"
        textAnchor="middle"
      >
        <Text
          {...position}
          stroke={outlineColor}
          strokeWidth={position.fontSize / 6}
          strokeLinejoin="round"
        >
          {text}
        </Text>
        <Text {...position} fill={mark.color}>
          {text}
        </Text>
      </G>
    ));
  });
}
