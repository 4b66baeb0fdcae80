import { useState, type ReactNode, type Ref } from 'react';

import type { FieldHandle } from '@/components/form/fieldTypes';
import { TextField } from '@/components/form/TextField';
import { useConfirmation } from '@/components/overlay/ConfirmationProvider';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useActions } from '@/store/StoreContext';

type TopicInputProps = {
  courseId: string;
  focusRef: Ref<FieldHandle>;
  onDirtyChange: (isDirty: boolean) => void;
  onAdded: () => void;
  onClose: () => void;
};

/** Adds a topic, then stays open and focused for the next one. */
export function TopicInput({
  courseId,
  focusRef,
  onDirtyChange,
  onAdded,
  onClose,
}: TopicInputProps): ReactNode {
  const { addTopic } = useActions();
  const requestConfirmation = useConfirmation();
  const [title, setTitle] = useState('');
  const [error, setError] = useState<string>();

  function handleChange(text: string): void {
    setTitle(text);
    setError(undefined);
    onDirtyChange(text.trim() !== '');
  }

  function handleSubmit(): void {
    const result = addTopic(courseId, title);
    if (result.status === 'saved') {
      handleChange('');
      onAdded();
    } else if (result.status === 'invalid') {
      setError(result.errors.title);
    }
  }

  function closeInput(): void {
    onDirtyChange(false);
    onClose();
  }

  function handleClose(): void {
    if (title.trim() === '') {
      closeInput();
      return;
    }
    requestConfirmation({
      title: 'Discard this topic?',
      message: 'It has not been added yet.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      onConfirm: closeInput,
    });
  }

  return (
    <Card>
      <TextField
        label="Topic title"
        placeholder="e.g. Subnetting"
        autoFocus
        returnKeyType="next"
        focusRef={focusRef}
        value={title}
        error={error}
        onChange={handleChange}
        onSubmitEditing={handleSubmit}
        trailing={
          <>
            <IconButton
              accessibleName="Save topic"
              icon="checkmark"
              variant="filled"
              onPress={handleSubmit}
            />
            <IconButton
              accessibleName="Stop adding topics"
              icon="close"
              variant="tinted"
              tone="muted"
              onPress={handleClose}
            />
          </>
        }
      />
    </Card>
  );
}
