import {
  addMaskGesture,
  closeMaskOutline,
  finishMaskDrawing,
  isWithinMaskLimits,
  type Capture,
  type MaskDrawing,
  type Surface,
} from '@gablebid/domain';
import { capitalize } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import {
  ActionButton,
  AppText,
  BottomBar,
  goBack,
  PillChip,
  RoundButton,
  SegmentedTabs,
  TopBar,
  useDiscardGuard,
  useSwipeBackLock,
} from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { MaskCanvas } from './MaskCanvas';
import { MaskToolbar } from './MaskToolbar';
import {
  BRUSH_DIAMETERS,
  BRUSH_SIZES,
  MASK_TOOLS,
  type BrushSize,
  type MaskTool,
} from './maskTools';
import { useMask } from './useMask';

interface MaskEditorProps {
  photo: Capture;
  surface: Surface;
}

export function MaskEditor({ photo, surface }: MaskEditorProps): ReactNode {
  const storedMask = useMask(photo, surface);
  const [history, setHistory] = useState<MaskDrawing[]>([]);
  const [selectedTool, setSelectedTool] = useState(MASK_TOOLS[0]);
  const [brushSize, setBrushSize] = useState<BrushSize>('Medium');
  const releaseGuard = useDiscardGuard(history.length > 0);
  // The photo reaches the edge of the screen, where a stroke would otherwise swipe back.
  useSwipeBackLock(true);
  const drawing = history.at(-1) ?? { shapes: storedMask.shapes, openOutline: null };
  const { shapes, openOutline } = drawing;
  // Undo can reopen an outline, which brings back the tool that drew it.
  const tool =
    MASK_TOOLS.find(({ operation, isBrush }) => !isBrush && operation === openOutline?.operation) ??
    selectedTool;

  function pushDrawing(nextDrawing: MaskDrawing): void {
    if (isWithinMaskLimits(closeMaskOutline(nextDrawing).shapes)) {
      setHistory([...history, nextDrawing]);
    } else {
      toast.error('This area has too many strokes. Clear it and use outlines for the large parts.');
    }
  }

  function selectTool(nextTool: MaskTool): void {
    if (openOutline) pushDrawing(closeMaskOutline(drawing));
    setSelectedTool(nextTool);
  }

  function saveDrawing(): void {
    if (history.length > 0) storedMask.saveShapes(finishMaskDrawing(drawing));
    releaseGuard();
    goBack();
  }

  return (
    <>
      <TopBar
        title="Mark the area"
        subtitle={capitalize(surface)}
        actions={
          <>
            <RoundButton
              icon="corner-up-left"
              label="Undo"
              disabled={history.length === 0}
              onPress={() => setHistory(history.slice(0, -1))}
            />
            <RoundButton
              icon="trash-2"
              label="Clear"
              disabled={shapes.length === 0 && !openOutline}
              onPress={() => pushDrawing({ shapes: [], openOutline: null })}
            />
          </>
        }
      />
      <MaskCanvas
        photo={photo}
        drawing={drawing}
        tool={tool}
        brushDiameter={BRUSH_DIAMETERS[brushSize]}
        onDraw={(shape, displaySize) => pushDrawing(addMaskGesture(drawing, shape, displaySize))}
      />
      <BottomBar>
        <View style={styles.options}>
          <AppText variant="small" color="textMuted" numberOfLines={2} style={styles.hint}>
            {openOutline ? 'End at the first point.' : tool.hint}
          </AppText>
          {openOutline ? (
            <PillChip label="Close outline" icon="check" onPress={() => selectTool(tool)} />
          ) : null}
          {tool.isBrush ? (
            <View style={styles.brushSizes}>
              <SegmentedTabs
                options={BRUSH_SIZES.map((size) => ({ value: size, label: size }))}
                value={brushSize}
                onSelect={setBrushSize}
              />
            </View>
          ) : null}
        </View>
        <MaskToolbar selectedTool={tool} onSelect={selectTool} />
        <ActionButton label="Save area" onPress={saveDrawing} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  options: {
    // The height of the tallest option, so that the photo does not move between tools.
    minHeight: MIN_TOUCH_SIZE + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  hint: { flex: 1 },
  brushSizes: { flex: 2.5 },
});
