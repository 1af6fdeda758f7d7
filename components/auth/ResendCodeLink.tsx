import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, InlineMessage, TextLink } from '@/components/common';
import { sizes } from '@/constants/layout';
import { RESEND_INTERVAL_SECONDS } from '@/domain/auth/verificationCode';
import { useCountdown } from '@/hooks/common/useCountdown';
import type { ServerAction } from '@/hooks/requests/useServerAction';
import type { CodeDelivery } from '@/stores/signUpStore';

interface ResendCodeLinkProps {
  delivery: CodeDelivery;
  action: ServerAction<{ contact: string }>;
}

/** Counts down to when a new code is allowed, then offers to send one. */
export function ResendCodeLink({ delivery, action }: ResendCodeLinkProps): ReactElement {
  const { t } = useTranslation();
  const time = useCountdown(addSeconds(delivery.sentAtMs, RESEND_INTERVAL_SECONDS));

  if (time) {
    return (
      <View style={styles.countdown}>
        <AppText variant="label" tone="muted">
          {t('auth.code.resendIn', { time })}
        </AppText>
      </View>
    );
  }

  return (
    <>
      <TextLink
        label={t(action.isPending ? 'auth.code.resending' : 'auth.code.resend')}
        isDisabled={action.isPending || action.disabledReason !== null}
        onPress={() => action.submit({ contact: delivery.contact })}
      />
      <InlineMessage message={action.errorMessage} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { alignSelf: 'stretch', justifyContent: 'center', minHeight: sizes.touchTarget },
  error: { alignSelf: 'stretch' },
});
