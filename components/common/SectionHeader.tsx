import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { TextLink, type Action } from './TextLink';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  /** `label` is the small muted heading of a day or a settings group. */
  variant?: 'section' | 'label';
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  subtitle,
  variant = 'section',
  action,
  style,
}: SectionHeaderProps): ReactElement {
  const isLabel = variant === 'label';

  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={variant}
          tone={isLabel ? 'muted' : 'default'}
          weight={isLabel ? 'medium' : 'semibold'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  text: { flexGrow: 1, maxWidth: '100%', gap: spacing.xs },
});
