import type { Capture, MaskShape, Surface } from '@gablebid/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { ListRow, RowGroup } from '@/components/ui';
import { createStyles } from '@/theme';

import { getAspectRatio } from '../getAspectRatio';
import { MaskOverlay } from '../mask/MaskOverlay';

const FRAME_HEIGHT = 200;

interface MarkedPhotoCardProps {
  photo: Capture;
  surface: Surface;
  shapes: readonly MaskShape[];
}

/** The base photo with its marked area, and the way into the mask editor. */
export function MarkedPhotoCard({ photo, surface, shapes }: MarkedPhotoCardProps): ReactNode {
  const styles = useStyles();
  const aspectRatio = getAspectRatio(photo);
  const isMarked = shapes.length > 0;
  return (
    <RowGroup>
      <View style={styles.frame}>
        <View style={[{ aspectRatio }, aspectRatio > 1 ? styles.landscape : styles.portrait]}>
          <MediaImage
            storageKey={photo.storageKey}
            accessibilityLabel="Photo to change"
            style={StyleSheet.absoluteFill}
          />
          <MaskOverlay shapes={shapes} width={FRAME_HEIGHT * aspectRatio} height={FRAME_HEIGHT} />
        </View>
      </View>
      <ListRow
        icon={isMarked ? 'check' : 'edit-2'}
        title={isMarked ? `Edit the marked ${surface}` : `Mark the ${surface}`}
        subtitle={isMarked ? 'Only the gold area changes' : 'Optional. Keeps the rest as it is.'}
        onPress={() =>
          router.push(
            `/projects/${photo.projectId}/visualize/mask?captureId=${photo.id}&surface=${surface}`,
          )
        }
      />
    </RowGroup>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: FRAME_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.high,
  },
  landscape: { width: '100%' },
  portrait: { height: '100%' },
}));
