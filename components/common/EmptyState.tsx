import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';

import { AppText } from './AppText';
import { Button } from './Button';
import { SunIllustration } from './SunIllustration';
import type { Action } from './TextLink';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: Action;
  /** Replaces the sun; null draws nothing. */
  illustration?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  title,
  message,
  action,
  illustration = <SunIllustration size="small" />,
  style,
}: EmptyStateProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.container, !hasLargeText && styles.inset, style]}>
      {illustration}
      <View style={[styles.text, !hasLargeText && styles.narrow]}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="detail" tone="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Button {...action} variant="secondary" style={hasLargeText && styles.stretched} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  inset: { paddingHorizontal: spacing.gutter },
  text: { gap: spacing.sm, width: '100%' },
  stretched: { alignSelf: 'stretch' },
  narrow: { maxWidth: 300 },
});
