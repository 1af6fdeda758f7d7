import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignOutSheet } from '@/components/auth/SignOutSheet';
import {
  AppText,
  Button,
  InlineMessage,
  Screen,
  ScreenHeader,
  SunIllustration,
  TextLink,
} from '@/components/common';
import { spacing } from '@/constants/layout';
import { getFirstName } from '@/domain/members/names';
import { useMember } from '@/hooks/account/useAccount';
import { useBiometricKind } from '@/hooks/security/useBiometricKind';
import { useLockedInput } from '@/hooks/security/useLockedInput';
import { useUnlockPrompt } from '@/hooks/security/useUnlockPrompt';
import { unlockApp } from '@/stores/lockStore';
import { biometricIcons } from './biometricIcons';
import { PasswordConfirmationSheet } from './PasswordConfirmationSheet';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const displayName = useMember().data?.displayName;
  const kind = useBiometricKind();
  const { showPrompt, hasFailed } = useUnlockPrompt();
  const [openSheet, setOpenSheet] = useState<'password' | 'signOut' | 'forgot' | null>(null);
  useLockedInput({ isKeyboardAllowed: openSheet === 'password' });

  const signOutLink = (
    <TextLink
      label={t('settings.signOut.action')}
      tone="muted"
      onPress={() => setOpenSheet('signOut')}
      style={styles.signOutLink}
    />
  );
  // Without an enrolled biometric, the prompt asks for the phone's passcode.
  const unlockLabel = kind
    ? t('security.lock.unlockWith', { method: t(`security.biometrics.method.${kind}`) })
    : t('security.lock.unlock');

  return (
    <Screen
      header={<ScreenHeader leftButton="none" right={signOutLink} />}
      contentStyle={styles.content}
      footer={
        <>
          <InlineMessage
            message={hasFailed ? t('security.lock.notRecognized') : null}
            tone="muted"
            align="center"
          />
          <Button
            label={unlockLabel}
            icon={kind ? biometricIcons[kind] : undefined}
            onPress={showPrompt}
          />
          <Button
            label={t('security.lock.usePassword')}
            variant="text"
            onPress={() => setOpenSheet('password')}
          />
        </>
      }
    >
      <View style={styles.topSpacer} />
      <SunIllustration isRising />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {displayName
          ? t('security.lock.title', { name: getFirstName(displayName) })
          : t('auth.signIn.title')}
      </AppText>
      <AppText tone="muted" align="center">
        {t('security.lock.description')}
      </AppText>
      <View style={styles.bottomSpacer} />
      <PasswordConfirmationSheet
        isOpen={openSheet === 'password'}
        onClose={() => setOpenSheet(null)}
        onConfirmed={unlockApp}
        onForgotPassword={() => setOpenSheet('forgot')}
        submitLabel={t('security.lock.unlock')}
      />
      <SignOutSheet
        isOpen={openSheet === 'signOut' || openSheet === 'forgot'}
        onClose={() => setOpenSheet(null)}
        message={openSheet === 'forgot' ? t('security.lock.forgotPassword') : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  signOutLink: { marginRight: spacing.xs },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 4 },
  title: { marginTop: spacing.xxl },
});
