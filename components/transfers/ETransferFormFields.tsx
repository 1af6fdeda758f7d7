import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInputProps } from 'react-native';
import { Chip, FormAmountField, FormTextField } from '@/components/common';
import { spacing } from '@/constants/layout';
import { normalizeContact } from '@/domain/contact';
import { MAX_NAME_LENGTH } from '@/domain/text';
import { getAnswerViolation, type ETransferFormValues } from '@/domain/transfers/eTransferForm';
import {
  MAX_ANSWER_LENGTH,
  MAX_QUESTION_LENGTH,
  MIN_ANSWER_LENGTH,
  MIN_QUESTION_LENGTH,
} from '@/domain/transfers/fields';
import type { ETransferForm } from '@/hooks/transfers/useETransferForm';
import { recipientContactProps } from './recipientContactProps';
import { RemainingLimitsPanel } from './RemainingLimitsPanel';

type ReturnKeyProps = Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

export function ETransferFormFields({ eTransfer }: { eTransfer: ETransferForm }): ReactElement {
  const { t } = useTranslation();
  const { form, recentRecipients, amountFeedback } = eTransfer;
  const { control } = form;
  const [contact, answer] = useWatch({ control, name: ['contact', 'securityAnswer'] });

  function getReturnKeyProps(nextField: keyof ETransferFormValues): ReturnKeyProps {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField),
    };
  }

  return (
    <>
      {recentRecipients.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.recentRow}
          contentContainerStyle={styles.recentChips}
        >
          {recentRecipients.map((recipient) => (
            <Chip
              key={recipient.id}
              icon={History}
              label={recipient.name}
              aria-label={t('transfers.recent.sendTo', { name: recipient.name })}
              isSelected={recipient.id === normalizeContact(contact)}
              onPress={() => eTransfer.selectRecipient(recipient)}
              style={styles.recentChip}
            />
          ))}
        </ScrollView>
      )}
      <FormTextField
        {...getReturnKeyProps('contact')}
        control={control}
        name="recipientName"
        label={t('transfers.form.nameLabel')}
        invalidMessage={t('transfers.form.nameInvalid')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        {...getReturnKeyProps('amountCents')}
        {...recipientContactProps}
        control={control}
        name="contact"
        label={t('transfers.form.contactLabel')}
        invalidMessage={t('transfers.contactInvalid')}
      />
      <FormAmountField
        {...getReturnKeyProps('securityQuestion')}
        control={control}
        name="amountCents"
        label={t('transfers.form.amountLabel')}
        hint={amountFeedback.hint}
        error={amountFeedback.error}
        invalidMessage={t('transfers.form.amountInvalid')}
      />
      <RemainingLimitsPanel limits={eTransfer.limits} />
      <FormTextField
        {...getReturnKeyProps('securityAnswer')}
        control={control}
        name="securityQuestion"
        label={t('transfers.form.questionLabel')}
        invalidMessage={t('transfers.form.questionInvalid', {
          minLength: MIN_QUESTION_LENGTH,
          maxLength: MAX_QUESTION_LENGTH,
        })}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="securityAnswer"
        label={t('transfers.form.answerLabel')}
        hint={t('transfers.form.answerHint')}
        invalidMessage={t(`transfers.form.answerInvalid.${getAnswerViolation(answer)}`, {
          minLength: MIN_ANSWER_LENGTH,
          maxLength: MAX_ANSWER_LENGTH,
        })}
        // Keeps the answer out of the keyboard's dictionary and out of autofill.
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        enterKeyHint="done"
        onSubmitEditing={eTransfer.submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  recentRow: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  recentChips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  recentChip: { maxWidth: 220 },
});
