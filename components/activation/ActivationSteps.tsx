import { useState, type ReactElement } from 'react';
import { DiscardChangesSheet } from '@/components/navigation/DiscardChangesSheet';
import { useActivationCodeForm } from '@/hooks/activation/useActivationCodeForm';
import type { CardActivation } from '@/hooks/activation/useCardActivation';
import { useGateways } from '@/hooks/common/useGateways';
import { usePermission } from '@/hooks/common/usePermission';
import { isPermissionDenied } from '@/services/device/permissions';
import { ActivationScreen } from './ActivationScreen';
import { ActivationSkeleton } from './ActivationSkeleton';
import { CodeEntryStep } from './CodeEntryStep';
import { IntroStep } from './IntroStep';
import { ScannerStep } from './ScannerStep';

/** Gets the activation code from the camera if the member allows it, and otherwise from the keyboard. */
export function ActivationSteps({ activation }: { activation: CardActivation }): ReactElement {
  const camera = usePermission(useGateways().qrScanner);
  const codeForm = useActivationCodeForm(activation);
  const { isDirty } = codeForm.form.formState;
  const [isTypingSelected, setIsTypingSelected] = useState(false);
  const isCameraDenied = isPermissionDenied(camera.state);

  function selectTyping(): void {
    activation.reset();
    setIsTypingSelected(true);
  }

  function selectScanning(): void {
    activation.reset();
    setIsTypingSelected(false);
    void camera.requestAccess();
  }

  if (isTypingSelected || isCameraDenied) {
    return (
      <>
        <CodeEntryStep
          codeForm={codeForm}
          isCameraDenied={isCameraDenied}
          onScanCode={selectScanning}
        />
        <DiscardChangesSheet hasChanges={isDirty && !activation.isPending} />
      </>
    );
  }
  if (camera.state === 'granted')
    return <ScannerStep activation={activation} onTypeCode={selectTyping} />;
  if (camera.state === 'undetermined')
    return <IntroStep onScanCode={selectScanning} onTypeCode={selectTyping} />;
  return (
    <ActivationScreen>
      <ActivationSkeleton />
    </ActivationScreen>
  );
}
