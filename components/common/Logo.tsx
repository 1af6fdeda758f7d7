import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/common/useTheme';

interface LogoProps {
  size?: number;
  color?: string;
}

export function Logo({ size = 26, color }: LogoProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32" fill={color ?? colors.logo}>
      <Path d="M4 18a12 12 0 0 1 24 0z" />
      <Rect x={1} y={20.5} width={30} height={3} rx={1.5} />
      <Rect x={8} y={26} width={16} height={3} rx={1.5} />
    </Svg>
  );
}
