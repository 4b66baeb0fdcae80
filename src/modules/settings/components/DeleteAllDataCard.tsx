import { useState, type ReactNode } from 'react';

import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import { Overlay } from '@/components/overlay/Overlay';
import { TextPrompt } from '@/components/overlay/TextPrompt';
import { Card } from '@/components/ui/Card';
import { PressableRow } from '@/components/ui/PressableRow';
import { Text } from '@/components/ui/Text';
import { useActions } from '@/store/StoreContext';

const CONFIRMATION_WORD = 'DELETE';

function validateConfirmation(text: string): string | undefined {
  return text.trim() === CONFIRMATION_WORD
    ? undefined
    : `Type ${CONFIRMATION_WORD} in capital letters`;
}

export function DeleteAllDataCard(): ReactNode {
  const closeScreen = useCloseScreen();
  const { deleteAllData } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleClose(): void {
    setIsConfirming(false);
  }

  function handleConfirm(): void {
    if (deleteAllData().status === 'saved') {
      closeScreen();
    }
  }

  return (
    <Card density="list">
      <PressableRow
        icon="trash"
        tone="danger"
        title="Delete all data"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Overlay variant="dialog" title="Delete all data?" onClose={handleClose}>
          <Text color="muted">
            Every course, topic, class, note and study session will be removed. This cannot be
            undone.
          </Text>
          <TextPrompt
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            autoCapitalize="characters"
            autoCorrect={false}
            initialValue=""
            confirmLabel="Delete"
            isDestructive
            validateText={validateConfirmation}
            onConfirm={handleConfirm}
            onCancel={handleClose}
          />
        </Overlay>
      )}
    </Card>
  );
}
