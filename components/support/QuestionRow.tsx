import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PressableScale, RowText, TextLink } from '@/components/common';
import { spacing } from '@/constants/layout';

interface QuestionRowProps {
  question: string;
  answer: string;
  linkLabel: string;
  onLinkPress: () => void;
}

export function QuestionRow({
  question,
  answer,
  linkLabel,
  onLinkPress,
}: QuestionRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <PressableScale
        aria-label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        pressedScale={0.99}
        style={styles.question}
      >
        <RowText title={question} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="muted" />
      </PressableScale>
      {isExpanded && (
        <View style={styles.answer}>
          <AppText variant="detail" tone="muted" style={styles.answerText}>
            {answer}
          </AppText>
          <TextLink label={linkLabel} onPress={onLinkPress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  answer: { alignItems: 'flex-start', marginTop: -spacing.xs, paddingBottom: spacing.xs },
  answerText: { lineHeight: 21 },
});
