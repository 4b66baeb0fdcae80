import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';

import type { FieldHandle } from '@/components/form/fieldTypes';
import { TextField } from '@/components/form/TextField';
import { OverlayButtons } from '@/components/overlay/OverlayButtons';
import { Text } from '@/components/ui/Text';
import { validateTopicTitle } from '@/domain/topic';

export type TopicTitlePromptHandle = {
  /** Calls `onCancel`, after a question if the title was edited. */
  requestClose: () => void;
};

type TopicTitlePromptProps = {
  ref: Ref<TopicTitlePromptHandle>;
  title: string;
  onConfirm: (title: string) => void;
  onCancel: () => void;
};

/** Android shows no keyboard for a focus request made before the Modal's window has focus. */
const FOCUS_DELAY_MS = 150;

/** The content of an Overlay. The discard question is inline, since iOS presents one Modal. */
export function TopicTitlePrompt({
  ref,
  title,
  onConfirm,
  onCancel,
}: TopicTitlePromptProps): ReactNode {
  const fieldRef = useRef<FieldHandle>(null);
  const [text, setText] = useState(title);
  const error = validateTopicTitle(text);
  const [isErrorVisible, setIsErrorVisible] = useState(error !== undefined);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => fieldRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useImperativeHandle(ref, () => ({
    requestClose: text === title ? onCancel : () => setIsConfirmingDiscard(true),
  }));

  function handleSubmit(): void {
    setIsErrorVisible(true);
    if (error === undefined) {
      onConfirm(text);
    }
  }

  return (
    <>
      <TextField
        label="Topic title"
        lineCount={3}
        returnKeyType="done"
        focusRef={fieldRef}
        value={text}
        error={isErrorVisible ? error : undefined}
        onChange={(nextText) => {
          setText(nextText);
          setIsConfirmingDiscard(false);
        }}
        onSubmitEditing={handleSubmit}
      />
      {isConfirmingDiscard ? (
        <>
          <Text role="alert" variant="bodyStrong">
            Discard changes?
          </Text>
          <OverlayButtons
            isDestructive
            cancelLabel="Keep editing"
            confirmLabel="Discard"
            onCancel={() => setIsConfirmingDiscard(false)}
            onConfirm={onCancel}
          />
        </>
      ) : (
        <OverlayButtons confirmLabel="Save" onCancel={onCancel} onConfirm={handleSubmit} />
      )}
    </>
  );
}
