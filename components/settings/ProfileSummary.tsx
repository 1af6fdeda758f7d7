import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  IconCircle,
  MenuRow,
  RowGroup,
  Skeleton,
  SkeletonGroup,
} from '@/components/common';
import { useEmployer, useMember } from '@/hooks/account/useAccount';

const AVATAR_SIZE = 52;

/** The row that opens Profile. Without the member's data it stays usable, and Profile says why. */
export function ProfileSummary(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const employer = useEmployer();
  const name = member.data?.displayName;

  if (member.status === 'loading') {
    return (
      <SkeletonGroup>
        <Skeleton height={80} />
      </SkeletonGroup>
    );
  }

  return (
    <RowGroup>
      <MenuRow
        leading={
          name ? (
            <Avatar name={name} size={AVATAR_SIZE} />
          ) : (
            <IconCircle icon={UserRound} size={AVATAR_SIZE} />
          )
        }
        title={name ?? t('settings.profile.title')}
        subtitle={employer.data?.name}
        aria-label={[t('settings.profile.title'), name].filter(Boolean).join(', ')}
        onPress={() => router.push('/settings/profile')}
      />
    </RowGroup>
  );
}
