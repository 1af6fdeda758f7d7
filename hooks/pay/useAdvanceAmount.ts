import { useState } from 'react';
import { Keyboard } from 'react-native';
import { parseAmountToCents } from '@/domain/money';
import {
  getAdvanceAmountError,
  getInitialAdvanceCents,
  type AdvanceAmountError,
} from '@/domain/pay/advanceRequest';
import { useFormatters } from '@/hooks/common/useFormatters';

export interface AdvanceAmount {
  /** null while `typedText` is not an amount. */
  amountCents: number | null;
  error: AdvanceAmountError | null;
  /** True while more digits could still correct `error`, as for "1" on the way to "120". */
  isIncomplete: boolean;
  /** Overrides the selected amount unless it is empty. */
  typedText: string;
  setTypedText: (text: string) => void;
  /** Makes `typedText` the selected amount. Invalid text stays for the member to correct. */
  commitTypedText: () => void;
  selectAmount: (cents: number) => void;
}

/** The amount that the slider, the presets and the text field of Get pay share. */
export function useAdvanceAmount(availableCents: number): AdvanceAmount {
  const { language } = useFormatters();
  const [selectedCents, setSelectedCents] = useState<number | null>(null);
  const [typedText, setTypedText] = useState('');
  const amountCents = typedText
    ? parseAmountToCents(typedText, language)
    : (selectedCents ?? getInitialAdvanceCents(availableCents));
  const error = getAdvanceAmountError(amountCents, availableCents);

  function selectAmount(cents: number): void {
    Keyboard.dismiss();
    setSelectedCents(cents);
    setTypedText('');
  }

  function commitTypedText(): void {
    if (amountCents !== null) selectAmount(amountCents);
  }

  return {
    amountCents,
    error,
    isIncomplete: error === 'below_minimum' && typedText !== '',
    typedText,
    setTypedText,
    commitTypedText,
    selectAmount,
  };
}
