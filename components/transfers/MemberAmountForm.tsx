import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText, Badge, Chip, IconButton } from '@/components/common';
import { spacing } from '@/constants/layout';
import { getEntryParts } from '@/domain/transfers/amountEntry';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useIsTallWindow } from '@/hooks/common/useIsTallWindow';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import type { MemberTransferForm } from '@/hooks/transfers/useMemberTransferForm';
import { Keypad } from './Keypad';
import { NoteSheet } from './NoteSheet';

export function MemberAmountForm({ form }: { form: MemberTransferForm }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { language, formatMoney } = useFormatters();
  const isTall = useIsTallWindow();
  // In a short window the note moves beside the amount, so that the whole keypad stays visible.
  // Large text keeps the note's label instead.
  const isStacked = isTall || hasLargeText;
  const isOffline = useIsOffline();
  const { amountEntry, amountCents, amountFeedback, note } = form;
  const noteLabel = note ? t('transfers.note.edit', { note }) : t('transfers.note.add');
  const noteProps = { icon: MessageSquareText, onPress: () => form.setIsNoteOpen(true) };
  useAnnouncement(amountCents > 0 ? formatMoney(amountCents) : null);

  return (
    <>
      <View style={[styles.summary, !isStacked && styles.compactSummary]}>
        <View style={isStacked ? styles.amount : styles.compactAmount}>
          <Amount
            cents={amountCents}
            parts={getEntryParts(amountEntry, language)}
            size={isTall ? 'large' : 'small'}
            align={isStacked ? 'center' : 'left'}
            tone={amountFeedback.error ? 'negative' : 'default'}
          />
          {amountFeedback.error ? (
            <Badge
              isAlert
              tone="negative"
              icon={CircleAlert}
              label={amountFeedback.error}
              style={styles.error}
            />
          ) : (
            <AppText
              variant={isStacked ? 'label' : 'caption'}
              tone="muted"
              style={isStacked ? styles.hint : styles.compactHint}
            >
              {isOffline ? t('connection.offline') : amountFeedback.hint}
            </AppText>
          )}
        </View>
        {isStacked ? (
          <Chip {...noteProps} label={note || noteLabel} aria-label={noteLabel} />
        ) : (
          <IconButton {...noteProps} label={noteLabel} hasDot={note !== ''} />
        )}
      </View>
      <Keypad onKeyPress={form.pressKey} />
      <NoteSheet form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
  compactSummary: { flexDirection: 'row' },
  amount: { alignItems: 'center', alignSelf: 'stretch', gap: spacing.xs },
  compactAmount: { alignItems: 'flex-start', flex: 1, gap: spacing.xxs },
  error: { alignSelf: 'auto' },
  // As high as the badge that replaces it, so the keys do not move.
  hint: { paddingVertical: 3 },
  compactHint: { paddingVertical: spacing.xs },
});
