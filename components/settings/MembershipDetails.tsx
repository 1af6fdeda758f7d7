import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, InlineMessage, RowGroup } from '@/components/common';
import { getLocalDate } from '@/domain/calendar';
import { formatContact } from '@/domain/contact';
import type { Member } from '@/domain/members/member';
import { useFormatters } from '@/hooks/common/useFormatters';

interface MembershipDetailsProps {
  member: Member;
  employerName: string;
}

/** The parts of a profile that the member cannot edit. */
export function MembershipDetails({ member, employerName }: MembershipDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const contactKind = member.phone ? 'phone' : 'email';
  const employerLabel = member.status === 'active' ? 'employer' : 'formerEmployer';

  return (
    <>
      <RowGroup>
        <DetailRow
          label={t(`settings.profile.contactLabel.${contactKind}`)}
          value={formatContact(member.contact)}
        />
        <DetailRow label={t(`settings.profile.${employerLabel}`)} value={employerName} />
        <DetailRow
          label={t('settings.profile.memberSince')}
          value={formatDate(getLocalDate(member.createdAt), 'monthDayYear')}
        />
      </RowGroup>
      <InlineMessage tone="muted" message={t(`settings.profile.contactNote.${contactKind}`)} />
    </>
  );
}
