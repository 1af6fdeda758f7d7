import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/common/useTheme';

import { getSurfaceStyle } from './surfaceStyle';

/** A padded, rounded surface; for rows with dividers, use `RowGroup`. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().panel, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    ...getSurfaceStyle(colors),
    alignSelf: 'stretch',
    borderRadius: radii.panel,
    padding: spacing.panel - sizes.border,
  },
}));
