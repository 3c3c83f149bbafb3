import {
  addPhotoMark,
  clampToPhotoCrop,
  dragPhotoCrop,
  dragPhotoText,
  type PhotoEdit,
  type PhotoPoint,
} from '@gablebid/domain';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { CropFrame } from './CropFrame';
import { MarkupShapes } from './MarkupShapes';

export type EditorTool = 'arrow' | 'text' | 'crop';

// In screen points.
const CROP_HANDLE_RADIUS = 32;
const MIN_ARROW_LENGTH = 10;

interface EditorCanvasProps {
  uri: string;
  edit: PhotoEdit;
  tool: EditorTool;
  color: string;
  viewport: LayoutRectangle;
  onChange: (edit: PhotoEdit) => void;
}

/** Previews the edit without encoding the photo, and turns drags into edits with the selected tool. */
export function EditorCanvas({
  uri,
  edit,
  tool,
  color,
  viewport,
  onChange,
}: EditorCanvasProps): ReactNode {
  const [draftEdit, setDraftEdit] = useState<PhotoEdit | null>(null);
  const region =
    tool === 'crop' ? { x: 0, y: 0, width: edit.width, height: edit.height } : edit.crop;
  const scale = Math.min(viewport.width / region.width, viewport.height / region.height);

  function applyDrag({
    x,
    y,
    translationX,
    translationY,
  }: PanGestureHandlerEventPayload): PhotoEdit {
    const convertToPixels = (left: number, top: number): PhotoPoint => ({
      x: region.x + left / scale,
      y: region.y + top / scale,
    });
    const from = convertToPixels(x - translationX, y - translationY);
    const to = convertToPixels(x, y);
    if (tool === 'crop') return dragPhotoCrop(edit, from, to, CROP_HANDLE_RADIUS / scale);
    if (tool === 'text') return dragPhotoText(edit, from, to);
    if (Math.hypot(translationX, translationY) < MIN_ARROW_LENGTH) return edit;
    return addPhotoMark(edit, { type: 'arrow', color, from, to: clampToPhotoCrop(edit, to) });
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onUpdate((event) => setDraftEdit(applyDrag(event)))
    .onEnd((event, isCompleted) => {
      if (isCompleted) onChange(applyDrag(event));
    })
    .onFinalize(() => setDraftEdit(null))
    .withTestId('editor-drag');

  // The image keeps its unrotated size and turns about the center of the rotated photo.
  const [imageWidth, imageHeight] =
    edit.rotationDegrees % 180 === 0 ? [edit.width, edit.height] : [edit.height, edit.width];
  const imageLayout = {
    left: ((edit.width - imageWidth) / 2 - region.x) * scale,
    top: ((edit.height - imageHeight) / 2 - region.y) * scale,
    width: imageWidth * scale,
    height: imageHeight * scale,
    transform: [{ rotate: `${edit.rotationDegrees}deg` }],
  };
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label="Photo being edited"
        style={[styles.canvas, { width: region.width * scale, height: region.height * scale }]}
      >
        <Image source={{ uri }} style={[styles.image, imageLayout]} />
        <View style={styles.overlay}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`${region.x} ${region.y} ${region.width} ${region.height}`}
          >
            <MarkupShapes edit={draftEdit ?? edit} />
            {tool === 'crop' ? <CropFrame edit={draftEdit ?? edit} scale={scale} /> : null}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', overflow: 'hidden' },
  image: { position: 'absolute', pointerEvents: 'none' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
