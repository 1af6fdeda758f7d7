import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CategoryIcon,
  ChipGroup,
  FormAmountField,
  InlineMessage,
  ListRow,
  Sheet,
} from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { durationsMs } from '@/constants/motion';
import { MAX_AMOUNT_CENTS } from '@/domain/money';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useRetainedValue } from '@/hooks/common/useRetainedValue';
import { useBudgetForm, type BudgetTarget } from '@/hooks/insights/useBudgetForm';

const MAX_LIMIT_TEXT_LENGTH = 15;

interface BudgetFormProps {
  target: BudgetTarget;
  isOpen: boolean;
  onClose: () => void;
}

function BudgetForm({ target, isOpen, onClose }: BudgetFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney } = useFormatters();
  const { form, save, remove, submitForm } = useBudgetForm(target, onClose);
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  const { period, categories, budget } = target;
  const isCategoryFixed = categories.length === 1;

  const footer = (
    <>
      <InlineMessage message={save.errorMessage ?? remove.errorMessage} align="center" />
      <SubmitButton label={t('insights.budget.save')} action={save} onPress={submitForm} />
      {budget && (
        <Button
          variant="destructiveText"
          label={t('insights.budget.remove')}
          onPress={() => remove.submit(budget)}
          isPending={remove.isPending}
          isDisabled={remove.disabledReason !== null || save.isPending}
        />
      )}
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`insights.budget.titles.${period}`)}
      footer={footer}
    >
      {isCategoryFixed ? (
        <ListRow
          leading={<CategoryIcon category={field.value} />}
          title={t(`transactions.categories.${field.value}`)}
        />
      ) : (
        <ChipGroup
          title={t('transactions.fields.category')}
          options={categories}
          getLabel={(category) => t(`transactions.categories.${category}`)}
          value={field.value}
          onChange={(category) => field.onChange(category ?? field.value)}
        />
      )}
      <InlineMessage message={fieldState.error && t('insights.budget.categoryMissing')} />
      <FormAmountField
        control={form.control}
        name="limit"
        label={t(`insights.budget.limitLabels.${period}`)}
        hint={t('insights.budget.hint')}
        invalidMessage={t('insights.budget.limitInvalid', {
          minimum: formatMoney(1),
          maximum: formatShortMoney(MAX_AMOUNT_CENTS),
        })}
        autoFocus={isCategoryFixed}
        maxLength={MAX_LIMIT_TEXT_LENGTH}
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

interface BudgetSheetProps {
  /** null closes the sheet. */
  target: BudgetTarget | null;
  onClose: () => void;
}

/** Mounts a new form for each `target`, and keeps it during the closing animation. */
export function BudgetSheet({ target, onClose }: BudgetSheetProps): ReactElement | null {
  const visibleTarget = useRetainedValue(target, durationsMs.medium);
  if (!visibleTarget) return null;

  return (
    <BudgetForm
      key={[visibleTarget.period, ...visibleTarget.categories].join()}
      target={visibleTarget}
      isOpen={target !== null}
      onClose={onClose}
    />
  );
}
