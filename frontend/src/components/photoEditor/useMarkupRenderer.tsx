import type { PhotoEdit } from '@gablebid/domain';
import { withTimeout } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Image } from 'react-native-svg';

import { useServices } from '@/hooks/useServices';
import { createId } from '@/services/createId';

import { MarkupShapes } from './MarkupShapes';

// react-native-svg reports no error when an image fails to load.
const RENDER_TIMEOUT_MS = 20_000;

interface RenderJob {
  imageUri: string;
  edit: PhotoEdit;
  onRendered: (pngBase64: string) => void;
}

export interface MarkupRenderer {
  /** Draws the marks on a JPEG that is already rotated and cropped, and returns a PNG data URI. */
  renderMarkup: (croppedUri: string, edit: PhotoEdit) => Promise<string>;
  /** The invisible drawing surface, which the caller must render. */
  surface: ReactNode;
}

export function useMarkupRenderer(): MarkupRenderer {
  const { fileStorage } = useServices();
  const svgRef = useRef<Svg>(null);
  const [job, setJob] = useState<RenderJob | null>(null);

  async function renderMarkup(croppedUri: string, edit: PhotoEdit): Promise<string> {
    // Android skips onLoad for an image in its memory cache, so every URI is unique.
    const imageUri = `data:image/jpeg;id=${createId()};base64,${await fileStorage.readBase64(croppedUri)}`;
    const pngBase64 = await withTimeout(
      () => new Promise<string>((onRendered) => setJob({ imageUri, edit, onRendered })),
      RENDER_TIMEOUT_MS,
    ).finally(() => setJob(null));
    return `data:image/png;base64,${pngBase64}`;
  }

  if (!job) return { renderMarkup, surface: null };
  const { crop } = job.edit;
  const surface = (
    <View aria-hidden style={styles.surface}>
      {/* On iOS, toDataURL draws at the view's size whatever size it is given, so the view has the photo's pixels. */}
      <Svg
        ref={svgRef}
        style={styles.drawing}
        width={Math.ceil(crop.width / PixelRatio.get())}
        height={Math.ceil(crop.height / PixelRatio.get())}
        viewBox={`${crop.x} ${crop.y} ${crop.width} ${crop.height}`}
        preserveAspectRatio="none"
      >
        <Image
          {...crop}
          href={job.imageUri}
          preserveAspectRatio="none"
          onLoad={() => requestAnimationFrame(() => svgRef.current?.toDataURL(job.onRendered))}
        />
        <MarkupShapes edit={job.edit} />
      </Svg>
    </View>
  );
  return { renderMarkup, surface };
}

const styles = StyleSheet.create({
  // Android loads the image only when the view is drawn, so one point of it stays on screen.
  surface: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, overflow: 'hidden' },
  drawing: { flexShrink: 0 },
});
