import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { useMediaUrl } from '@/hooks/useMediaUrl';
import { createStyles } from '@/theme';

interface MediaImageProps {
  storageKey: string | null;
  /** Omit for a decorative image. */
  accessibilityLabel?: string;
  placeholderIcon?: IconName;
  contentFit?: ImageContentFit;
  /** Decodes every pixel. Otherwise the bitmap is downscaled to the size of the view. */
  isZoomable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A stored image, with an icon in its place while it is unavailable. */
export function MediaImage({
  storageKey,
  accessibilityLabel,
  placeholderIcon = 'image',
  contentFit = 'cover',
  isZoomable = false,
  style,
}: MediaImageProps): ReactNode {
  const styles = useStyles();
  const uri = useMediaUrl(storageKey);
  return (
    <View style={[styles.frame, style]}>
      {uri && storageKey ? (
        // Signed URLs expire, so the cache is keyed by storage key.
        <Image
          source={{ uri, cacheKey: storageKey }}
          recyclingKey={storageKey}
          accessibilityLabel={accessibilityLabel}
          contentFit={contentFit}
          allowDownscaling={!isZoomable}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={placeholderIcon} size={22} color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.high,
  },
}));
