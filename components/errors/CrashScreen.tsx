import { reloadAppAsync } from 'expo';
import { StatusBar } from 'expo-status-bar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, Button, SunIllustration } from '@/components/common';
import { darkColors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatContact } from '@/domain/contact';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useGateways } from '@/hooks/common/useGateways';
import { i18n } from '@/locales';
import { usePreferencesStore } from '@/stores/preferencesStore';

/**
 * The root layout's error boundary. It replaces that layout's providers, so it has only the gateways,
 * the stores and the default dark theme.
 */
export function CrashScreen({ error }: { error: Error }): ReactElement {
  const { config, crashReporter } = useGateways();
  const t = i18n.getFixedT(usePreferencesStore((state) => state.language) ?? i18n.language);
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  useAnnouncement(t('support.crash.title'));

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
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

const styles = StyleSheet.create({
  screen: { backgroundColor: darkColors.background, flex: 1 },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.gutter },
  summary: { flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
  title: { marginTop: spacing.xl },
  contacts: { gap: spacing.xs },
});
