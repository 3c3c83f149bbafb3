import {
  convertToMaskPoint,
  extendMaskShape,
  type MaskShape,
  type MaskSize,
} from '@gablebid/domain';
import { useRef, useState, type RefObject } from 'react';
import { Gesture, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';
import type { CommonZoomState, ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { MaskTool } from './maskTools';

export interface DrawingOptions {
  tool: MaskTool;
  brushDiameter: number;
  /** Receives what one touch drew, and the size of the zoomed photo at that time. */
  onDraw: (shape: MaskShape, displaySize: MaskSize) => void;
}

interface DrawingGesture {
  /** Attach to the untransformed view around the zoomed photo. */
  gesture: PanGesture;
  zoomRef: RefObject<ResumableZoomRefType | null>;
  zoomScale: number;
  /** What the current touch has drawn so far. */
  touchShape: MaskShape | null;
}

interface ActiveTouch {
  shape: MaskShape;
  zoom: CommonZoomState<number>;
  displaySize: MaskSize;
}

/** Turns one-finger touches into shapes in image coordinates. A second finger cancels the shape. */
export function useDrawingGesture({ tool, brushDiameter, onDraw }: DrawingOptions): DrawingGesture {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  // Several touch events can arrive between two renders.
  const touchRef = useRef<ActiveTouch | null>(null);
  const [touchShape, setTouchShape] = useState<MaskShape | null>(null);
  const [zoomScale, setZoomScale] = useState(1);

  function clearTouch(): void {
    touchRef.current = null;
    setTouchShape(null);
  }

  function extendTouch({ allTouches: [finger] }: GestureTouchEvent): void {
    const touch = touchRef.current;
    if (!touch || !finger) return;
    const { containerSize, translateX, translateY } = touch.zoom;
    const offset = {
      x: finger.x - containerSize.width / 2 - translateX,
      y: finger.y - containerSize.height / 2 - translateY,
    };
    touch.shape = extendMaskShape(
      touch.shape,
      convertToMaskPoint(offset, touch.displaySize),
      touch.displaySize,
    );
    setTouchShape(touch.shape);
  }

  function startTouch(event: GestureTouchEvent): void {
    clearTouch();
    const zoom = zoomRef.current?.getState();
    if (!zoom || !tool.operation || event.numberOfTouches > 1) return;
    const displaySize = {
      width: zoom.childSize.width * zoom.scale,
      height: zoom.childSize.height * zoom.scale,
    };
    const strokeWidth = tool.isBrush ? Math.min(1, brushDiameter / displaySize.width) : null;
    touchRef.current = {
      shape: { operation: tool.operation, strokeWidth, points: [] },
      zoom,
      displaySize,
    };
    setZoomScale(zoom.scale);
    extendTouch(event);
  }

  function finishTouch(): void {
    if (touchRef.current) onDraw(touchRef.current.shape, touchRef.current.displaySize);
    clearTouch();
  }

  /* eslint-disable react-hooks/refs -- The builder stores these handlers without calling them. */
  // The gesture never activates, because activating would cancel the pinch.
  const gesture = Gesture.Pan()
    .manualActivation(true)
    .runOnJS(true)
    .onTouchesDown(startTouch)
    .onTouchesMove(extendTouch)
    .onTouchesUp(finishTouch)
    .onTouchesCancelled(clearTouch);
  /* eslint-enable react-hooks/refs */

  return { gesture, zoomRef, zoomScale, touchShape };
}
