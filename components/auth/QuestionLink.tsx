import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, PressableScale } from '@/components/common';
import { spacing } from '@/constants/layout';

interface QuestionLinkProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** One control that reads "Have an account? Sign in". */
export function QuestionLink({ question, label, onPress }: QuestionLinkProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      accessibilityHint={question}
      onPress={onPress}
      style={styles.link}
    >
      <AppText tone="muted" align="center">
        {question}
      </AppText>
      <AppText variant="button" align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    alignContent: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    minHeight: 48,
  },
});
