import { useState, type ReactNode, type Ref } from 'react';

import type { FieldHandle } from '@/components/form/fieldTypes';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useActions } from '@/store/StoreContext';

type TopicInputProps = {
  courseId: string;
  focusRef: Ref<FieldHandle>;
  onAdded: () => void;
  onClose: () => void;
};

/** Adds a topic, then stays open and focused for the next one. */
export function TopicInput({ courseId, focusRef, onAdded, onClose }: TopicInputProps): ReactNode {
  const { addTopic } = useActions();
  const [title, setTitle] = useState('');
  const [error, setError] = useState<string>();

  function handleChange(text: string): void {
    setTitle(text);
    setError(undefined);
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
              onPress={onClose}
            />
          </>
        }
      />
    </Card>
  );
}
