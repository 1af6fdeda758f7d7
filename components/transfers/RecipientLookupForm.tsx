import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Banner,
  EmptyState,
  FormTextField,
  Icon,
  ListRow,
  SectionHeader,
  SkeletonRows,
} from '@/components/common';
import { QueryView } from '@/components/queries/QueryView';
import { spacing } from '@/constants/layout';
import { formatContact } from '@/domain/contact';
import type { RecentRecipient } from '@/domain/transfers/recentRecipients';
import type { RecipientLookup } from '@/hooks/transfers/useRecipientLookup';
import { recipientContactProps } from './recipientContactProps';

interface RecipientLookupFormProps {
  lookup: RecipientLookup;
  /** Receives the typed contact of someone who is not a member. */
  onSelectETransfer: (contact: string) => void;
}

export function RecipientLookupForm({
  lookup: { form, search, recentRecipients, submitForm, selectRecipient },
  onSelectETransfer,
}: RecipientLookupFormProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        {...recipientContactProps}
        control={form.control}
        name="contact"
        label={t('transfers.form.contactLabel')}
        hint={t('transfers.lookup.hint')}
        invalidMessage={t('transfers.contactInvalid')}
        error={search.errorMessage}
        enterKeyHint="search"
        onSubmitEditing={submitForm}
      />
      {search.refusal?.errorCode === 'member_not_found' && (
        <Banner
          icon={Send}
          title={t('transfers.lookup.notMemberTitle')}
          message={t('transfers.lookup.notMemberMessage')}
          action={{
            label: t('transfers.lookup.useETransfer'),
            onPress: () => onSelectETransfer(form.getValues('contact')),
          }}
        />
      )}
      <QueryView result={recentRecipients} skeleton={<SkeletonRows rowCount={3} />}>
        {(recipients) => <RecentMembers recipients={recipients} onSelect={selectRecipient} />}
      </QueryView>
    </>
  );
}

interface RecentMembersProps {
  recipients: RecentRecipient[];
  onSelect: (recipient: RecentRecipient) => void;
}

function RecentMembers({ recipients, onSelect }: RecentMembersProps): ReactElement {
  const { t } = useTranslation();

  if (recipients.length === 0) {
    return (
      <EmptyState
        title={t('transfers.recent.emptyTitle')}
        message={t('transfers.recent.emptyMessage')}
      />
    );
  }

  return (
    <View>
      <SectionHeader title={t('transfers.recent.title')} style={styles.heading} />
      {recipients.map((recipient) => (
        <ListRow
          key={recipient.id}
          leading={<Avatar name={recipient.name} variant="contact" />}
          title={recipient.name}
          subtitle={recipient.contact && formatContact(recipient.contact)}
          trailing={<Icon icon={ChevronRight} tone="muted" />}
          onPress={() => onSelect(recipient)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
