import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import { spacing } from '@/constants/layout';

const NO_BREAK_SPACE = '\u00A0';

interface StepHeadingProps {
  title: string;
  /** A translated sentence, which may mark a contact with `<strong>`. */
  description: string;
}

export function StepHeading({ title, description }: StepHeadingProps): ReactElement {
  const [leadingText, strongText, trailingText] = description.split(/<\/?strong>/);

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="muted">
        {leadingText}
        {strongText ? <AppText>{strongText.replaceAll(' ', NO_BREAK_SPACE)}</AppText> : null}
        {trailingText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.lg, marginTop: spacing.xl },
});
