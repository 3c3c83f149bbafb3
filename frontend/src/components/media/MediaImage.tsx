import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { useMediaUrl } from '@/hooks/useMediaUrl';
import { createStyles } from '@/theme';

interface MediaImageProps {
  storageKey: string | null;
  /** Shown while the image is loading or unavailable. */
  thumbnailKey?: string | null;
  /** Omit for a decorative image. */
  accessibilityLabel?: string;
  placeholderIcon?: IconName;
  contentFit?: ImageContentFit;
  /** Decodes every pixel. Otherwise the bitmap is downscaled to the size of the view. */
  isZoomable?: boolean;
  style?: StyleProp<ViewStyle>;
}

function useImageSource(key: string | null): ImageSource | null {
  const uri = useMediaUrl(key);
  // Signed URLs expire, so the cache is keyed by storage key.
  return uri && key ? { uri, cacheKey: key } : null;
}

/** A stored image, with an icon in its place while it is unavailable. */
export function MediaImage({
  storageKey,
  thumbnailKey = null,
  accessibilityLabel,
  placeholderIcon = 'image',
  contentFit = 'cover',
  isZoomable = false,
  style,
}: MediaImageProps): ReactNode {
  const styles = useStyles();
  const source = useImageSource(storageKey);
  const thumbnail = useImageSource(thumbnailKey);
  return (
    <View style={[styles.frame, style]}>
      {source || thumbnail ? (
        <Image
          source={source}
          placeholder={thumbnail}
          placeholderContentFit={contentFit}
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
