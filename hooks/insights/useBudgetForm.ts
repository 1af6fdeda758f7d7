import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SpendingCategory } from '@/domain/categories';
import {
  createBudgetFormSchema,
  type BudgetFormInput,
  type BudgetFormOutput,
} from '@/domain/insights/budgetForm';
import type { Budget } from '@/domain/transactions/budget';
import { useSession } from '@/hooks/auth/useSession';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToast } from '@/hooks/common/useToast';
import { createFormResolver } from '@/hooks/requests/createFormResolver';
import { useServerAction, type ServerAction } from '@/hooks/requests/useServerAction';
import { deleteBudget, saveBudget } from '@/services/firebase/insights';

export interface BudgetTarget {
  period: Budget['period'];
  /** The member chooses among these if there are several. */
  categories: SpendingCategory[];
  /** The budget to edit. Without one, the form creates a budget. */
  budget?: Budget;
}

interface BudgetFormState {
  form: UseFormReturn<BudgetFormInput, unknown, BudgetFormOutput>;
  save: ServerAction<BudgetFormOutput>;
  remove: ServerAction<Budget>;
  submitForm: () => void;
}

export function useBudgetForm(
  { period, categories, budget }: BudgetTarget,
  onDone: () => void,
): BudgetFormState {
  const { t } = useTranslation();
  const toast = useToast();
  const { memberId } = useSession();
  const { language, formatFieldAmount } = useFormatters();

  const form = useForm<BudgetFormInput, unknown, BudgetFormOutput>({
    resolver: createFormResolver(createBudgetFormSchema(language)),
    defaultValues: {
      category: categories.length === 1 ? categories[0] : undefined,
      limit: budget ? formatFieldAmount(budget.limitCents) : '',
    },
  });

  function reportSuccess(message: string): void {
    toast.success(message);
    onDone();
  }

  const save = useServerAction(
    (firebase, fields: BudgetFormOutput) => saveBudget(firebase, { ...fields, memberId, period }),
    { onSuccess: () => reportSuccess(t('insights.budget.saved')) },
  );
  const remove = useServerAction(deleteBudget, {
    onSuccess: () => reportSuccess(t('insights.budget.removed')),
  });

  return { form, save, remove, submitForm: form.handleSubmit(save.submit) };
}
