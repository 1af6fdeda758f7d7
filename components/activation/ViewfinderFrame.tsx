import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { brandColors } from '@/constants/colors';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';

const MIN_SIZE = 190;
const MAX_SIZE = 280;
/** The frame shrinks to leave this much of the screen for the text and buttons. */
const RESERVED_SCREEN_HEIGHT = 380;

// The drawing is 100 units wide. The camera's window is inset by 4 and has a radius of 10.
const CORNERS_PATH =
  'M1 24V14A13 13 0 0 1 14 1H24M76 1H86A13 13 0 0 1 99 14V24M99 76V86A13 13 0 0 1 86 99H76M24 99H14A13 13 0 0 1 1 86V76';

interface ViewfinderFrameProps {
  isPending: boolean;
  /** The camera's picture. */
  children: ReactNode;
}

export function ViewfinderFrame({ isPending, children }: ViewfinderFrameProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const size = clamp(useWindowDimensions().height - RESERVED_SCREEN_HEIGHT, MIN_SIZE, MAX_SIZE);

  return (
    <View aria-hidden style={[styles.frame, { height: size, width: size }]}>
      <View style={[styles.window, { borderRadius: size * 0.1, margin: size * 0.04 }]}>
        {children}
        {isPending && (
          <ActivityIndicator size="large" color={brandColors.yellow} style={styles.spinner} />
        )}
      </View>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.accentIndicator}
          strokeLinecap="round"
          strokeWidth={1.7}
        />
        {!isPending && (
          <Path
            d="M14 50H86"
            opacity={0.7}
            stroke={colors.accentIndicator}
            strokeLinecap="round"
            strokeWidth={0.7}
          />
        )}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignSelf: 'center' },
  window: { backgroundColor: colors.elevatedSurface, flex: 1, overflow: 'hidden' },
  spinner: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
