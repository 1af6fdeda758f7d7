import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  CategoryIcon,
  DetailRow,
  getCircleStyle,
  InlineMessage,
  OptionRow,
  RowGroup,
  Sheet,
  Spinner,
} from '@/components/common';
import { spendingCategorySchema, type SpendingCategory } from '@/domain/categories';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useSaveCategory } from '@/hooks/transactions/useSaveCategory';

const ICON_SIZE = 34;

/** The category of `row`, with the sheet that changes it. */
export function CategoryField({ row }: { row: WalletTransaction }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedCategory, setSelectedCategory] = useState<SpendingCategory | null>(null);
  const save = useSaveCategory(row, () => setIsSheetOpen(false));
  const categoryName = t(`transactions.categories.${row.category}`);

  function openSheet(): void {
    save.reset();
    setIsSheetOpen(true);
  }

  function selectCategory(category: SpendingCategory): void {
    setSelectedCategory(category);
    save.submit(category);
  }

  function renderIcon(category: SpendingCategory): ReactElement {
    return save.isPending && category === selectedCategory ? (
      <View style={getCircleStyle(ICON_SIZE)}>
        <Spinner />
      </View>
    ) : (
      <CategoryIcon category={category} size={ICON_SIZE} />
    );
  }

  return (
    <>
      <DetailRow
        label={t('transactions.fields.category')}
        value={categoryName}
        valueTone="accent"
        valueIcon={Pencil}
        aria-label={t('transactions.detail.changeCategory', { category: categoryName })}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('transactions.fields.category')}
      >
        <AppText variant="detail" tone="muted" align="center">
          {save.disabledReason ?? t('transactions.detail.categoryHint', { merchant: row.merchant })}
        </AppText>
        <InlineMessage message={save.errorMessage} align="center" />
        <RowGroup variant="plain">
          {spendingCategorySchema.options.map((category) => (
            <OptionRow
              key={category}
              leading={renderIcon(category)}
              title={t(`transactions.categories.${category}`)}
              isSelected={category === row.category}
              isDisabled={save.isPending || save.disabledReason !== null}
              onPress={() => selectCategory(category)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
