import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextInput } from 'react-native';
import {
  AppText,
  BareTextInput,
  getSurfaceStyle,
  IconButton,
  InlineMessage,
} from '@/components/common';
import { textVariants } from '@/constants/fonts';
import { sizes, spacing } from '@/constants/layout';
import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@/domain/support/fields';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { useChatActions } from '@/hooks/support/useSupportChat';
import { useSupportStore } from '@/stores/supportStore';

const COUNTER_START_LENGTH = MAX_MESSAGE_LENGTH * 0.8;
const MAX_INPUT_HEIGHT = 6 * textVariants.body.lineHeight;

export function MessageComposer({ canSend }: { canSend: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const { sendDraft } = useChatActions();
  const draft = useSupportStore((state) => state.chatDraft);
  const isValid = messageBodySchema.safeParse(draft).success;
  const { length } = draft.trim();
  const lengths = { length, maxLength: MAX_MESSAGE_LENGTH };
  const invalidMessage =
    length > MAX_MESSAGE_LENGTH
      ? t('support.chat.tooLong', lengths)
      : t('support.chat.unsupportedText');

  return (
    <>
      {!isValid && length > 0 && <InlineMessage message={invalidMessage} />}
      {isValid && length >= COUNTER_START_LENGTH && (
        <AppText variant="label" tone="muted">
          {t('common.characterCount', lengths)}
        </AppText>
      )}
      <View style={styles.row}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.frame}
        >
          <BareTextInput
            ref={inputRef}
            multiline
            aria-label={t('support.chat.fieldLabel')}
            placeholder={t('support.chat.fieldLabel')}
            value={draft}
            onChangeText={(chatDraft) => useSupportStore.setState({ chatDraft })}
            style={styles.input}
          />
        </Pressable>
        <IconButton
          icon={ArrowUp}
          label={t('support.chat.send')}
          variant="accent"
          size={sizes.button}
          isDisabled={!isValid || !canSend}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.md },
  input: { ...textVariants.body, maxHeight: MAX_INPUT_HEIGHT },
  frame: {
    ...getSurfaceStyle(colors),
    borderRadius: sizes.button / 2,
    flex: 1,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg - sizes.border,
  },
}));
