import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import type { StatusTone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/common/useTheme';

import { IconCircle } from './IconCircle';
import { PressableScale } from './PressableScale';
import { RowText } from './RowText';
import { statusIcons } from './statusIcons';

interface ToastCardProps {
  tone: StatusTone;
  message: string;
  description?: string;
  onPress: () => void;
}

export function ToastCard({ tone, message, description, onPress }: ToastCardProps): ReactElement {
  const styles = useStyles();

  return (
    <View role="status" style={styles.container}>
      <PressableScale onPress={onPress} style={styles.card}>
        <IconCircle icon={statusIcons[tone]} size={36} tone={tone} />
        <RowText title={message} subtitle={description} />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  container: { paddingHorizontal: spacing.lg, width: '100%' },
  card: {
    alignItems: 'center',
    backgroundColor: scheme === 'dark' ? colors.elevatedSurface : colors.surface,
    borderColor: colors.selectedSurface,
    borderRadius: radii.panel,
    borderWidth: sizes.border,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
}));
