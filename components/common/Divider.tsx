import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/common/useTheme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { alignSelf: 'stretch', backgroundColor: colors.border, height: sizes.border },
}));
