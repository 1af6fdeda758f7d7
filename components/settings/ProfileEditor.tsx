import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Avatar, FormTextField, Screen } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { DiscardChangesSheet } from '@/components/navigation/DiscardChangesSheet';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { spacing } from '@/constants/layout';
import { authContracts } from '@/domain/auth/api';
import type { Employer } from '@/domain/employers/employer';
import type { Member } from '@/domain/members/member';
import { getPublicName } from '@/domain/members/names';
import { MAX_NAME_LENGTH } from '@/domain/text';
import { useToast } from '@/hooks/common/useToast';
import { useActionForm } from '@/hooks/requests/useActionForm';
import { useCall } from '@/hooks/requests/useCall';
import { MembershipDetails } from './MembershipDetails';

interface ProfileEditorProps {
  header: ReactNode;
  member: Member;
  employer: Employer;
}

export function ProfileEditor({ header, member, employer }: ProfileEditorProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const action = useCall('updateProfile', {
    onSuccess() {
      Keyboard.dismiss();
      toast.success(t('settings.profile.saved'));
    },
  });
  const { displayName } = member;
  const { form, submitForm } = useActionForm(
    authContracts.updateProfile.request,
    { displayName },
    action,
  );
  const typedName = useWatch({ control: form.control, name: 'displayName' }).trim();
  const hasChanges = typedName !== displayName && !action.isSuccess;

  return (
    <Screen
      header={header}
      footer={
        hasChanges && <SubmitButton label={t('common.save')} action={action} onPress={submitForm} />
      }
    >
      <OfflineBanner />
      <View style={styles.avatar}>
        <Avatar name={typedName || displayName} size={88} />
      </View>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint', {
          publicName: getPublicName(typedName || displayName),
        })}
        invalidMessage={t('settings.profile.nameInvalid', { maxLength: MAX_NAME_LENGTH })}
        error={action.errorMessage}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onChange={action.reset}
        onSubmitEditing={hasChanges ? submitForm : undefined}
        containerStyle={styles.field}
      />
      <MembershipDetails member={member} employerName={employer.name} />
      <DiscardChangesSheet hasChanges={hasChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingVertical: spacing.md },
  field: { marginBottom: spacing.sm },
});
