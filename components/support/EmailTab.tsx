import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineMessage, Screen, Skeleton, SkeletonGroup } from '@/components/common';
import { QueryView } from '@/components/queries/QueryView';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import { radii } from '@/constants/layout';
import { useMember } from '@/hooks/account/useAccount';
import { useSupportEmailForm } from '@/hooks/support/useSupportEmailForm';
import { EmailFields } from './EmailFields';
import { EmailReceipt } from './EmailReceipt';
import { HelpHeader } from './HelpHeader';
import { SupportContacts } from './SupportContacts';

const formSkeleton = (
  <SkeletonGroup>
    <Skeleton height={220} radius={radii.field} />
  </SkeletonGroup>
);

export function EmailTab(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const { control, focusField, sendEmail, submitForm, receipt, startNewEmail } =
    useSupportEmailForm(Boolean(member.data?.email));

  if (receipt) return <EmailReceipt receipt={receipt} onWriteAnother={startNewEmail} />;

  const footer = (
    <>
      {!sendEmail.disabledReason && (
        <InlineMessage message={sendEmail.errorMessage} align="center" />
      )}
      <SubmitButton label={t('support.email.send')} action={sendEmail} onPress={submitForm} />
    </>
  );

  return (
    <Screen header={<HelpHeader tab="email" />} footer={member.data && footer}>
      <UnresolvedRequestBanner name="sendSupportEmail" />
      <QueryView result={member} skeleton={formSkeleton}>
        {({ email }) => (
          <EmailFields
            control={control}
            accountEmail={email}
            isEditable={!sendEmail.isPending}
            onFocusField={focusField}
          />
        )}
      </QueryView>
      <SupportContacts />
    </Screen>
  );
}
