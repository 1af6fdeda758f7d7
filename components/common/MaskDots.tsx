import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getToneColor, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';

interface MaskDotsProps {
  count?: number;
  size?: number;
  tone?: Tone;
}

/** Round dots for hidden digits, drawn as views because Sora's bullet is square. */
export function MaskDots({ count = 4, size = 5, tone = 'default' }: MaskDotsProps): ReactElement {
  const { colors } = useTheme();
  const dotStyle = {
    backgroundColor: getToneColor(colors, tone),
    borderRadius: size / 2,
    height: size,
    width: size,
  };

  return (
    <View aria-hidden style={{ flexDirection: 'row', gap: size / 2 }}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={dotStyle} />
      ))}
    </View>
  );
}
