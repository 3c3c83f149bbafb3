import { findLatestMask, type Capture, type MaskShape, type Surface } from '@gablebid/domain';

import { useProjectChildren } from '@/hooks/useDocuments';
import { useCreateProjectChild, useWrite } from '@/hooks/useWrite';
import { buildCreate, buildUpdate } from '@/store/writes';

const NO_SHAPES: MaskShape[] = [];

interface StoredMask {
  /** Null while nothing is marked. */
  maskId: string | null;
  shapes: MaskShape[];
  saveShapes: (shapes: MaskShape[]) => void;
}

/** The marked area of `surface` in `photo`, which the whole team shares. */
export function useMask(photo: Capture, surface: Surface): StoredMask {
  const write = useWrite();
  const createProjectChild = useCreateProjectChild();
  const mask = findLatestMask(useProjectChildren('masks', photo.projectId), photo.id, surface);

  function saveShapes(shapes: MaskShape[]): void {
    const fields = { shapes, updatedAt: Date.now() };
    write(`Mark the ${surface}`, [
      mask
        ? buildUpdate('masks', mask, fields)
        : buildCreate('masks', {
            ...createProjectChild(photo.projectId),
            captureId: photo.id,
            surface,
            ...fields,
          }),
    ]);
  }

  return {
    maskId: mask?.shapes.length ? mask.id : null,
    shapes: mask?.shapes ?? NO_SHAPES,
    saveShapes,
  };
}
