import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, IconButton, InlineMessage, TextLink } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { CardActivation } from '@/hooks/activation/useCardActivation';
import { useGateways } from '@/hooks/common/useGateways';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useToast } from '@/hooks/common/useToast';
import { ActivationScreen } from './ActivationScreen';
import { ScanAlternatives } from './ScanAlternatives';
import { ViewfinderFrame } from './ViewfinderFrame';

interface ScannerStepProps {
  activation: CardActivation;
  onTypeCode: () => void;
}

export function ScannerStep({ activation, onTypeCode }: ScannerStepProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const toast = useToast();
  const { Viewfinder } = useGateways().qrScanner;
  // The camera would keep running under a screen that a notification opens.
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleCameraError(): void {
    toast.error(t('activation.scanner.cameraFailed'));
    onTypeCode();
  }

  const alternatives = <ScanAlternatives onTypeCode={onTypeCode} />;

  // In large text, the message and the footer move under the viewfinder, so that it stays in view.
  return (
    <ActivationScreen
      heading={{
        title: t('activation.scanner.title'),
        message: hasLargeText ? undefined : t('activation.scanner.message'),
      }}
      headerRight={
        <IconButton
          icon={Flashlight}
          variant={isTorchOn ? 'accent' : 'surface'}
          label={t(isTorchOn ? 'activation.scanner.torchOff' : 'activation.scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={!hasLargeText && alternatives}
    >
      <ViewfinderFrame isPending={activation.isPending}>
        {isFocused && (
          <Viewfinder
            isTorchOn={isTorchOn}
            onScan={activation.submitScannedText}
            onError={handleCameraError}
          />
        )}
      </ViewfinderFrame>
      <View style={styles.status}>
        {activation.isPending && (
          <Badge isAlert tone="accent" label={t('activation.scanner.activating')} />
        )}
        <InlineMessage
          align="center"
          message={activation.disabledReason ?? activation.errorMessage}
        />
        {activation.isScanningPaused && (
          <TextLink
            variant="button"
            label={t('activation.scanner.scanAgain')}
            onPress={activation.reset}
          />
        )}
      </View>
      {hasLargeText && (
        <>
          <AppText variant="detail" tone="muted" align="center">
            {t('activation.scanner.message')}
          </AppText>
          {alternatives}
        </>
      )}
    </ActivationScreen>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
