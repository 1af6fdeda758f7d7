import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { createTypedAmountSchema, nonNegativeAmountSchema } from '@/domain/money';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToast } from '@/hooks/common/useToast';
import { createFormResolver } from '@/hooks/requests/createFormResolver';

interface PersonalLimitForm {
  form: UseFormReturn<{ limit: string }, unknown, { limit: number | null }>;
  /** null while the field is empty or invalid. */
  typedLimitCents: number | null;
  updatePreferences: ReturnType<typeof useUpdatePreferences>;
  selectPreset: (cents: number) => void;
  saveLimit: () => void;
  removeLimit: () => void;
}

export function usePersonalLimitForm(
  savedLimitCents: number | null,
  onSaved: () => void,
): PersonalLimitForm {
  const { t } = useTranslation();
  const { language, formatFieldAmount, formatShortMoney } = useFormatters();
  const toast = useToast();
  const noLimitSchema = z.literal('').transform(() => null);
  const limitSchema = noLimitSchema.or(createTypedAmountSchema(language, nonNegativeAmountSchema));

  const form = useForm({
    resolver: createFormResolver(z.object({ limit: limitSchema })),
    defaultValues: { limit: savedLimitCents === null ? '' : formatFieldAmount(savedLimitCents) },
  });
  const typedText = useWatch({ control: form.control, name: 'limit' });
  const updatePreferences = useUpdatePreferences({
    onSuccess(_, { personalLimitCents = null }) {
      toast.success(
        personalLimitCents === null
          ? t('paySettings.personalLimit.removed')
          : t('paySettings.personalLimit.saved', { amount: formatShortMoney(personalLimitCents) }),
      );
      onSaved();
    },
  });

  return {
    form,
    typedLimitCents: limitSchema.safeParse(typedText).data ?? null,
    updatePreferences,
    selectPreset: (cents) =>
      form.setValue('limit', formatFieldAmount(cents), { shouldDirty: true, shouldValidate: true }),
    saveLimit: form.handleSubmit(({ limit }) =>
      updatePreferences.submit({ personalLimitCents: limit }),
    ),
    removeLimit: () => updatePreferences.submit({ personalLimitCents: null }),
  };
}
