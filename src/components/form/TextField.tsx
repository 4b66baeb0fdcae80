import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  type TextInput as NativeTextInput,
  type TextInputProps,
  type TextStyle,
  type View,
} from 'react-native';

import type { FieldBinding } from '@/components/form/fieldTypes';
import { LabeledField, type FieldLabelOptions } from '@/components/form/LabeledField';
import { useInputFrameStyle } from '@/components/form/useInputFrameStyle';
import { useScrollViewport } from '@/components/layout/ScrollViewportContext';
import { Row } from '@/components/ui/Row';
import { TextInput } from '@/components/ui/TextInput';
import { SIZE, SPACING } from '@/theme/tokens';
import { TEXT_VARIANTS } from '@/theme/typography';

export type TextFieldOptions = FieldLabelOptions &
  Pick<
    TextInputProps,
    | 'autoCapitalize'
    | 'autoCorrect'
    | 'autoFocus'
    | 'keyboardType'
    | 'placeholder'
    | 'returnKeyType'
    | 'selectTextOnFocus'
  > & {
    /** Makes the field multiline, with room for at least this many lines. */
    lineCount?: number;
    /** Handles the return key, and keeps the keyboard open. */
    onSubmitEditing?: () => void;
    /** Shown beside the input. */
    trailing?: ReactNode;
  };

/** The height that the label, the error and the margins need around a multiline input. */
const SURROUNDING_HEIGHT = 96;

/** Limits the input to the space above the keyboard. Longer text scrolls inside it with the caret. */
function getMultilineStyle(lineCount: number, viewportHeight: number | null): TextStyle {
  const { lineHeight } = TEXT_VARIANTS.body;
  const preferredHeight = lineCount * lineHeight + 2 * SPACING.md;
  const maxHeight =
    viewportHeight === null
      ? preferredHeight
      : Math.max(SIZE.control, viewportHeight - SURROUNDING_HEIGHT);
  return {
    minHeight: Math.min(preferredHeight, maxHeight),
    maxHeight,
    lineHeight,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  };
}

export function TextField(props: TextFieldOptions & FieldBinding<string>): ReactNode {
  const {
    label,
    isOptional,
    lineCount,
    trailing,
    value,
    onChange,
    error,
    focusRef,
    ...inputProps
  } = props;
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ isFocused, isInvalid: error !== undefined });
  const { viewportHeight, scrollIntoView } = useScrollViewport();
  const isMultiline = lineCount !== undefined;

  useImperativeHandle(focusRef, () => ({
    focus: () => {
      inputRef.current?.focus();
      scrollIntoView(fieldRef.current);
    },
  }));

  // A change of `value`, `error` or the viewport can each push the field under the keyboard.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    scrollIntoView(fieldRef.current);
    // iOS clamps the offset to the old viewport until the keyboard's animation has ended.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(fieldRef.current),
    );
    return () => subscription.remove();
  }, [isFocused, value, error, scrollIntoView]);

  return (
    <LabeledField ref={fieldRef} label={label} isOptional={isOptional} error={error}>
      <Row>
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error}
          value={value}
          multiline={isMultiline}
          submitBehavior={inputProps.onSubmitEditing ? 'submit' : undefined}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            frameStyle,
            isMultiline && getMultilineStyle(lineCount, viewportHeight),
          ]}
        />
        {trailing}
      </Row>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.md },
});
