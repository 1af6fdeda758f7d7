import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useFormatters } from '@/hooks/common/useFormatters';

interface TransferHeadlineProps {
  illustration: ReactNode;
  amountCents: number;
  /** Completes the sentence that the amount begins. */
  caption: string;
}

export function TransferHeadline({
  illustration,
  amountCents,
  caption,
}: TransferHeadlineProps): ReactElement {
  const { formatMoney } = useFormatters();
  useAnnouncement(`${formatMoney(amountCents)} ${caption}`);

  return (
    <View style={styles.headline}>
      <View style={styles.illustration}>{illustration}</View>
      <Amount cents={amountCents} align="center" />
      <AppText role="heading" variant="section" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: spacing.sm },
  illustration: { alignItems: 'center', paddingBottom: spacing.md },
});
