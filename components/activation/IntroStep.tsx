import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { ActivationScreen } from './ActivationScreen';
import { CardBackIllustration } from './CardBackIllustration';
import { ScanAlternatives } from './ScanAlternatives';

interface IntroStepProps {
  onScanCode: () => void;
  onTypeCode: () => void;
}

/** Explains why the app needs the camera, before the system prompt. */
export function IntroStep({ onScanCode, onTypeCode }: IntroStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ActivationScreen
      heading={{ title: t('activation.intro.title'), message: t('activation.intro.message') }}
      footer={
        <>
          <Button icon={ScanLine} label={t('activation.intro.scan')} onPress={onScanCode} />
          <ScanAlternatives onTypeCode={onTypeCode} />
        </>
      }
    >
      <OfflineBanner />
      <View style={styles.illustration}>
        <CardBackIllustration />
      </View>
    </ActivationScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
});
