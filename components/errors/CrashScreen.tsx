import { reloadAppAsync } from 'expo';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, Button, SunIllustration } from '@/components/common';
import { spacing } from '@/constants/layout';
import { formatContact } from '@/domain/contact';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useGateways } from '@/hooks/common/useGateways';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { i18n } from '@/locales';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Replaces the root layout and its providers, so it has only the gateways, stores and theme. */
export function CrashScreen({ error }: { error: Error }): ReactElement {
  const styles = useStyles();
  const { config, crashReporter } = useGateways();
  const t = i18n.getFixedT(usePreferencesStore((state) => state.language) ?? i18n.language);
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  useAnnouncement(t('support.crash.title'));

  return (
    <SafeAreaView edges={{ top: 'additive', bottom: 'maximum' }} style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <SunIllustration />
          <AppText role="heading" variant="heading" align="center" style={styles.title}>
            {t('support.crash.title')}
          </AppText>
          <AppText tone="muted" align="center">
            {t('support.crash.message')}
          </AppText>
        </View>
        <View style={styles.contacts}>
          <AppText variant="label" tone="muted" align="center">
            {t('support.crash.contacts')}
          </AppText>
          {[config.support.phone, config.support.email].map((contact) => (
            <AppText key={contact} selectable variant="label" weight="medium" align="center">
              {formatContact(contact)}
            </AppText>
          ))}
        </View>
        <Button
          label={t('support.crash.restart')}
          icon={RotateCw}
          onPress={() => void reloadAppAsync()}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background, flex: 1, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.gutter, paddingBottom: spacing.xs },
  summary: { flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
  title: { marginTop: spacing.xl },
  contacts: { gap: spacing.xs },
}));
