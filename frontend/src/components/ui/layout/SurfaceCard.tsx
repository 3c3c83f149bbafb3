import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, getToneColors, radius, spacing, useColors, type Tone } from '@/theme';

interface SurfaceCardProps {
  children: ReactNode;
  /** Tints the border and fill, such as `ai` for what the AI produced. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function SurfaceCard({ children, tone, style }: SurfaceCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const toneColors = tone && getToneColors(colors, tone);
  return (
    <View
      style={[
        styles.card,
        styles.padded,
        toneColors && { borderColor: toneColors.borderColor },
        style,
      ]}
    >
      {toneColors ? (
        <LinearGradient
          colors={[toneColors.backgroundColor, `${toneColors.color}05`]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.tint}
        />
      ) : null}
      {children}
    </View>
  );
}

/** One card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <View style={styles.divider} /> : null}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** Draws one row's part of a `RowGroup` card, for virtualized lists. */
export function GroupedRow({
  children,
  isFirst,
  isLast,
}: {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.groupedRow, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.md, gap: spacing.sm },
  tint: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  divider: { height: 1, backgroundColor: colors.border },
  groupedRow: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
