import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, ScreenHeader, Skeleton, SkeletonGroup } from '@/components/common';
import { QueryView } from '@/components/queries/QueryView';
import { ProfileEditor } from '@/components/settings/ProfileEditor';
import { radii, spacing } from '@/constants/layout';
import { useEmployer, useMember } from '@/hooks/account/useAccount';
import { combineResults } from '@/hooks/queries/queryResult';

function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={88} height={88} radius={radii.pill} />
      <Skeleton height={60} radius={radii.field} />
      <Skeleton height={140} />
    </SkeletonGroup>
  );
}

export default function ProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const profile = combineResults({ member: useMember(), employer: useEmployer() });
  const header = <ScreenHeader title={t('settings.profile.title')} />;

  // The editor draws its own frame, whose footer holds the button of its form.
  if (profile.status === 'ready') return <ProfileEditor header={header} {...profile.data} />;
  return (
    <Screen header={header}>
      <QueryView result={profile} skeleton={<ProfileSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.xxl, paddingTop: spacing.md },
});
