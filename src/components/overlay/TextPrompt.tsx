import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';

import type { FieldHandle } from '@/components/form/fieldTypes';
import { TextField, type TextFieldOptions } from '@/components/form/TextField';
import { DiscardQuestion } from '@/components/overlay/DiscardQuestion';
import { OverlayButtons } from '@/components/overlay/OverlayButtons';

export type TextPromptHandle = {
  /** Calls `onCancel`, after an inline question if the text was edited. */
  requestClose: () => void;
};

type TextPromptProps = TextFieldOptions & {
  ref?: Ref<TextPromptHandle>;
  initialValue: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Returns the error for `text`, or undefined if it is valid. */
  validateText: (text: string) => string | undefined;
  onConfirm: (text: string) => void;
  onCancel: () => void;
};

/** Android shows no keyboard for a focus request made before the Modal's window has focus. */
const FOCUS_DELAY_MS = 150;

/** The content of an Overlay that asks for one line of text. */
export function TextPrompt({
  ref,
  initialValue,
  confirmLabel,
  isDestructive,
  validateText,
  onConfirm,
  onCancel,
  ...fieldOptions
}: TextPromptProps): ReactNode {
  const fieldRef = useRef<FieldHandle>(null);
  const [text, setText] = useState(initialValue);
  const error = validateText(text);
  // An `initialValue` that needs correcting shows its error at once; other errors wait for a submit.
  const [isErrorVisible, setIsErrorVisible] = useState(initialValue !== '' && error !== undefined);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    // The text of a destructive prompt is only a confirmation, so nothing is lost with it.
    if (isDestructive || text === initialValue) {
      onCancel();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  useImperativeHandle(ref, () => ({ requestClose }));

  useEffect(() => {
    const timeoutId = setTimeout(() => fieldRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function handleChange(nextText: string): void {
    setText(nextText);
    setIsConfirmingDiscard(false);
  }

  function handleSubmit(): void {
    setIsErrorVisible(true);
    if (error === undefined) {
      onConfirm(text);
    }
  }

  return (
    <>
      <TextField
        {...fieldOptions}
        focusRef={fieldRef}
        value={text}
        error={isErrorVisible ? error : undefined}
        returnKeyType="done"
        onChange={handleChange}
        onSubmitEditing={handleSubmit}
      />
      {isConfirmingDiscard ? (
        <DiscardQuestion onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onCancel} />
      ) : (
        <OverlayButtons
          confirmLabel={confirmLabel}
          isDestructive={isDestructive}
          onCancel={requestClose}
          onConfirm={handleSubmit}
        />
      )}
    </>
  );
}
