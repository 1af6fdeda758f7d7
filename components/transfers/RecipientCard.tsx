import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, IconButton, Panel, RowText, TextLink } from '@/components/common';
import { spacing } from '@/constants/layout';
import { formatContact } from '@/domain/contact';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';

interface RecipientCardProps {
  recipient: { recipientName: string; contact: string | null };
  onChange?: () => void;
}

export function RecipientCard({
  recipient: { recipientName, contact },
  onChange,
}: RecipientCardProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const changeLabel = t('transfers.lookup.changeRecipient');
  // Above the keypad the card keeps its height. The review shows the recipient in full.
  const lineCount = onChange ? 1 : undefined;

  return (
    <Panel style={[styles.card, !hasLargeText && styles.withAvatar]}>
      {!hasLargeText && <Avatar name={recipientName} variant="contact" />}
      <RowText
        title={recipientName}
        subtitle={contact && formatContact(contact)}
        titleLineCount={lineCount}
        subtitleLineCount={lineCount}
      />
      {onChange &&
        (hasLargeText ? (
          <IconButton
            icon={Pencil}
            label={changeLabel}
            variant="plain"
            tone="accent"
            onPress={onChange}
          />
        ) : (
          <TextLink label={t('common.change')} aria-label={changeLabel} onPress={onChange} />
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 10,
  },
  withAvatar: { paddingLeft: spacing.md },
});
