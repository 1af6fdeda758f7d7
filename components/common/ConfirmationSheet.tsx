import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { InlineMessage } from './InlineMessage';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  message?: string;
  icon?: LucideIcon;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner and keeps the sheet open. */
  isPending?: boolean;
  /** Disables the confirm button and says why, unless `isPending` is true. */
  disabledReason?: string | null;
  error?: string | null;
  /** Details drawn between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  disabledReason,
  error,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();

  const footer = (
    <>
      <InlineMessage message={error} align="center" />
      <Button
        label={confirmLabel}
        onPress={onConfirm}
        variant={isDestructive ? 'destructive' : 'primary'}
        isPending={isPending}
        isDisabled={Boolean(disabledReason) && !isPending}
        disabledReason={disabledReason}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        onPress={onClose}
        variant="text"
        isDisabled={isPending}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isDismissable={!isPending}
      aria-label={title}
      footer={footer}
    >
      <View style={styles.summary}>
        {icon && <IconCircle icon={icon} size={56} tone={isDestructive ? 'negative' : 'accent'} />}
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="detail" tone="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
});
