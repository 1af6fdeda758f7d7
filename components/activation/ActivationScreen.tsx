import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Screen, ScreenHeader } from '@/components/common';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import { spacing } from '@/constants/layout';
import { useIsTallWindow } from '@/hooks/common/useIsTallWindow';

interface ActivationScreenProps {
  heading?: { title: string; message?: string };
  headerRight?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every step of Activate card. */
export function ActivationScreen({
  heading,
  headerRight,
  footer,
  children,
}: ActivationScreenProps): ReactElement {
  const { t } = useTranslation();
  const isTall = useIsTallWindow();

  return (
    <Screen
      header={<ScreenHeader leftButton="close" title={t('activation.title')} right={headerRight} />}
      footer={footer}
    >
      <UnresolvedRequestBanner name="activateCard" />
      {heading && (
        <View style={[styles.heading, isTall && styles.tallHeading]}>
          <AppText role="heading" variant="heading" align="center">
            {heading.title}
          </AppText>
          {heading.message ? (
            <AppText variant="detail" tone="muted" align="center">
              {heading.message}
            </AppText>
          ) : null}
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingVertical: spacing.xs },
  tallHeading: { paddingBottom: spacing.xxl, paddingTop: spacing.xxxl },
});
