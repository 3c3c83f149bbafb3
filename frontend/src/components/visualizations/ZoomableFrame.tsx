import type { MaskSize } from '@gablebid/domain';
import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { createStyles } from '@/theme';

interface ZoomableFrameProps {
  aspectRatio: number;
  /** Leaves one-finger touches to the parent; two fingers still zoom and move. */
  isDrawing?: boolean;
  zoomRef?: Ref<ResumableZoomRefType>;
  children: (size: MaskSize) => ReactNode;
}

/** Fits content of `aspectRatio` into the available space, with pinch and double-tap zoom. */
export function ZoomableFrame({
  aspectRatio,
  isDrawing = false,
  zoomRef,
  children,
}: ZoomableFrameProps): ReactNode {
  const styles = useStyles();
  const [frameSize, setFrameSize] = useState<MaskSize | null>(null);
  const size = frameSize && fitContainer(aspectRatio, frameSize);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
      {size ? (
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          maxScale={8}
          panEnabled={!isDrawing}
          tapsEnabled={!isDrawing}
          // The long press cannot be disabled, and recognizing one would cancel a slow stroke.
          longPressDuration={60_000}
        >
          <View style={size}>{children(size)}</View>
        </ResumableZoom>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
}));
