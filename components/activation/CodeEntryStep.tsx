import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, FormTextField, navigateBack, TextLink } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import type { ActivationRequest } from '@/hooks/activation/useCardActivation';
import { usePasteText } from '@/hooks/common/usePasteText';
import type { ActionForm } from '@/hooks/requests/useActionForm';
import { ActivationScreen } from './ActivationScreen';
import { formatActivationCode } from './formatActivationCode';

/** The largest scale at which the whole code fits in its field. */
const MAX_CODE_FONT_SCALE = 1.7;

interface CodeEntryStepProps {
  codeForm: ActionForm<ActivationRequest>;
  isCameraDenied: boolean;
  onScanCode: () => void;
}

export function CodeEntryStep({
  codeForm: { form, action, submitForm },
  isCameraDenied,
  onScanCode,
}: CodeEntryStepProps): ReactElement {
  const { t } = useTranslation();
  const pasteCode = usePasteText((text) => {
    action.reset();
    form.setValue('activationCode', formatActivationCode(text), {
      shouldDirty: true,
      shouldValidate: true,
    });
  });

  return (
    <ActivationScreen
      heading={{ title: t('activation.form.title'), message: t('activation.form.message') }}
      footer={
        <SubmitButton label={t('activation.form.submit')} action={action} onPress={submitForm} />
      }
    >
      <FormTextField
        control={form.control}
        name="activationCode"
        label={t('activation.form.label')}
        invalidMessage={t('activation.form.invalid')}
        error={action.errorMessage}
        formatText={formatActivationCode}
        onChange={action.reset}
        onSubmitEditing={submitForm}
        trailing={<TextLink label={t('common.paste')} onPress={pasteCode} />}
        isTrailingWide
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        keyboardType="ascii-capable"
        enterKeyHint="done"
      />
      {isCameraDenied ? (
        <Banner
          icon={CameraOff}
          message={t('activation.form.cameraOff')}
          action={{ label: t('activation.form.turnOnCamera'), onPress: onScanCode }}
        />
      ) : (
        <Button
          variant="secondary"
          icon={ScanLine}
          label={t('activation.form.scanInstead')}
          onPress={onScanCode}
        />
      )}

      <Button variant="text" label={t('activation.skip')} onPress={navigateBack} />
    </ActivationScreen>
  );
}
