import { MAX_MESSAGE_LENGTH, TYPING_INTERVAL_MS } from '@kitesurf/domain/chat';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { useRiderScope, useStoredValue } from '../../api/rider-scope';
import { IconButton } from '../../ui/button';
import { Input } from '../../ui/input';
import { Column } from '../../ui/layout';
import { Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showErrorToast } from '../../ui/toast';

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const { socket, outbox } = useRiderScope();
  const [draft, setDraft] = useStoredValue(`draft:message:${threadId}`, '');
  const announceTyping = useThrottledCallback(
    () => socket.send({ type: 'typing', threadId }),
    TYPING_INTERVAL_MS,
    { trailing: false },
  );
  const text = draft.trim();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  function changeDraft(nextDraft: string): void {
    setDraft(nextDraft);
    announceTyping();
  }

  function sendDraft(): void {
    outbox
      .enqueueMessage({ id: randomUUID(), threadId, text, createdAt: new Date().toISOString() })
      .catch(showErrorToast);
    setDraft('');
  }

  return (
    <Footer>
      <Column grows gap={4}>
        {isTooLong && (
          <Text variant="detail" tone="danger" role="alert">
            {t('validation.maxLength', { limit: MAX_MESSAGE_LENGTH })}
          </Text>
        )}
        <Input
          multiline
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={draft}
          isInvalid={isTooLong}
          onChangeText={changeDraft}
          style={[styles.input, draft === '' && styles.emptyInput]}
        />
      </Column>
      <IconButton
        icon="arrowUp"
        variant="primary"
        label={t('common.send')}
        isDisabled={text === '' || isTooLong}
        onPress={sendDraft}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, maxHeight: 120, borderRadius: 24 },
  // iOS does not shrink a multiline input when its text is cleared.
  emptyInput: { height: 48 },
});
