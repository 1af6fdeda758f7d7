import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField, TextLink } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { spacing } from '@/constants/layout';
import { formatInvitationCode } from '@/domain/auth/invitationCode';
import { useInvitationForm } from '@/hooks/auth/useSignUp';
import { usePasteText } from '@/hooks/common/usePasteText';

export function InvitationForm({ initialCode }: { initialCode: string }): ReactElement {
  const { t } = useTranslation();
  const { form, action, submitForm } = useInvitationForm(initialCode);
  const isUsed = action.refusal?.details.reason === 'used';
  const pasteCode = usePasteText((text) => {
    action.reset();
    form.setValue('invitationCode', formatInvitationCode(text), { shouldValidate: true });
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="invitationCode"
        label={t('signUp.welcome.codeLabel')}
        invalidMessage={t('signUp.welcome.codeInvalid')}
        error={isUsed ? t('signUp.welcome.codeUsed') : action.errorMessage}
        formatText={formatInvitationCode}
        trailing={<TextLink label={t('common.paste')} onPress={pasteCode} />}
        isTrailingWide
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChange={action.reset}
        onSubmitEditing={submitForm}
        containerStyle={styles.field}
        style={styles.code}
      />
      <SubmitButton label={t('common.continue')} action={action} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: spacing.xs },
  code: { letterSpacing: 2 },
});
