import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Sheet } from '@/components/common';
import { MAX_NOTE_LENGTH } from '@/domain/transfers/fields';
import type { MemberTransferForm } from '@/hooks/transfers/useMemberTransferForm';

/** Edits the note in place, so closing the sheet in any way keeps the text. */
export function NoteSheet({ form }: { form: MemberTransferForm }): ReactElement {
  const { t } = useTranslation();
  const closeSheet = (): void => form.setIsNoteOpen(false);

  return (
    <Sheet
      isOpen={form.isNoteOpen}
      onClose={closeSheet}
      title={t('transfers.note.add')}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <FormTextField
        control={form.noteControl}
        name="note"
        label={t('transfers.note.label')}
        hint={t('transfers.note.hint')}
        invalidMessage={t('transfers.note.invalid', { maxLength: MAX_NOTE_LENGTH })}
        formatText={(text) => text.replace(/[\t\r\n]+/g, ' ')}
        autoFocus
        multiline
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={closeSheet}
      />
    </Sheet>
  );
}
