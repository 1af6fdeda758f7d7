import { useTranslation } from 'react-i18next';
import type { SpendingCategory } from '@/domain/categories';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useToast } from '@/hooks/common/useToast';
import { useServerAction, type ServerAction } from '@/hooks/requests/useServerAction';
import { saveCategory } from '@/services/firebase/transactions';

export function useSaveCategory(
  row: WalletTransaction,
  onSaved: () => void,
): ServerAction<SpendingCategory> {
  const { t } = useTranslation();
  const toast = useToast();

  return useServerAction(
    (firebase, category: SpendingCategory) => saveCategory(firebase, row, category),
    {
      onSuccess(_output, category) {
        const categoryName = t(`transactions.categories.${category}`);
        toast.success(t('transactions.detail.categorySaved', { category: categoryName }));
        onSaved();
      },
    },
  );
}
