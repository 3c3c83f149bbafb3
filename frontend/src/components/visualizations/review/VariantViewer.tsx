import { PREVIEW_NOTICE, type Visualization } from '@gablebid/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { AppText, BottomBar, SegmentedTabs } from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';

import { getAspectRatio } from '../getAspectRatio';
import { ZoomableFrame } from '../ZoomableFrame';

const SIDE_OPTIONS = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
] as const;

/** The whole picture with zoom. Switching between before and after keeps the zoomed part in view. */
export function VariantViewer({ variant }: { variant: Visualization }): ReactNode {
  const photo = useDocument('captures', variant.baseCaptureId, variant.projectId);
  const [side, setSide] = useState<'before' | 'after'>('after');
  return (
    <>
      <ZoomableFrame aspectRatio={getAspectRatio(photo)}>
        {() => (
          <>
            <MediaImage
              storageKey={variant.resultKey}
              accessibilityLabel={variant.label}
              contentFit="contain"
              isZoomable
              style={StyleSheet.absoluteFill}
            />
            <MediaImage
              storageKey={photo?.storageKey ?? null}
              contentFit="contain"
              isZoomable
              style={[StyleSheet.absoluteFill, side === 'after' && styles.hidden]}
            />
          </>
        )}
      </ZoomableFrame>
      <BottomBar>
        <AppText variant="caption" color="textMuted">
          {PREVIEW_NOTICE}
        </AppText>
        {photo ? <SegmentedTabs options={SIDE_OPTIONS} value={side} onSelect={setSide} /> : null}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
