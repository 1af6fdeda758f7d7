import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CategoryIcon,
  FormTextField,
  InlineMessage,
  ListRow,
  Sheet,
} from '@/components/common';
import { ChipGroup } from '@/components/transactions/ChipGroup';
import { MAX_AMOUNT_CENTS } from '@/domain/money';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useBudgetForm, type BudgetTarget } from '@/hooks/insights/useBudgetForm';

const MAX_LIMIT_TEXT_LENGTH = 15;

interface BudgetFormProps {
  target: BudgetTarget;
  onClose: () => void;
}

function BudgetForm({ target, onClose }: BudgetFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { form, save, remove, submitForm } = useBudgetForm(target, onClose);
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  const { period, categories, budget } = target;
  const isCategoryFixed = categories.length === 1;

  return (
    <>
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
      <FormTextField
        control={form.control}
        name="limit"
        label={t(`insights.budget.limitLabels.${period}`)}
        hint={t('insights.budget.hint')}
        invalidMessage={t('insights.budget.limitInvalid', {
          minimum: formatMoney(1),
          maximum: formatMoney(MAX_AMOUNT_CENTS, { omitZeroCents: true }),
        })}
        autoFocus={isCategoryFixed}
        inputMode="decimal"
        maxLength={MAX_LIMIT_TEXT_LENGTH}
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <InlineMessage message={save.errorMessage ?? remove.errorMessage} align="center" />
      <Button
        label={t('insights.budget.save')}
        onPress={submitForm}
        isPending={save.isPending}
        isDisabled={save.disabledReason !== null || remove.isPending}
        disabledReason={save.disabledReason}
      />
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
}

interface BudgetSheetProps {
  /** null closes the sheet. */
  target: BudgetTarget | null;
  onClose: () => void;
}

export function BudgetSheet({ target, onClose }: BudgetSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = target ? t(`insights.budget.titles.${target.period}`) : undefined;

  return (
    <Sheet isOpen={target !== null} onClose={onClose} title={title}>
      {target && <BudgetForm target={target} onClose={onClose} />}
    </Sheet>
  );
}
