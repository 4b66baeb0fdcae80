import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { FieldBinding } from '@/components/form/fieldTypes';
import { LabeledField, type FieldLabelOptions } from '@/components/form/LabeledField';
import { useInputFrameStyle } from '@/components/form/useInputFrameStyle';
import { useScrollOnFocus } from '@/components/form/useScrollOnFocus';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, SIZE, SPACING } from '@/theme/tokens';

type PickerFieldProps = FieldLabelOptions &
  Pick<FieldBinding<unknown>, 'error' | 'focusRef'> & {
    accessibleValue: string;
    /** If set, the field has a button that clears it. */
    onClear?: () => void;
    renderPicker: (closePicker: () => void) => ReactNode;
    /** Displays the current value. */
    children: ReactNode;
  };

/** A field that opens a picker when it is pressed. */
export function PickerField(props: PickerFieldProps): ReactNode {
  const { label, isOptional, error, focusRef, accessibleValue, onClear, renderPicker, children } =
    props;
  const [isOpen, setIsOpen] = useState(false);
  const fieldRef = useScrollOnFocus(focusRef);
  const frameStyle = useInputFrameStyle({ isFocused: isOpen, isInvalid: error !== undefined });

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <LabeledField ref={fieldRef} label={label} isOptional={isOptional} error={error}>
      <Row gap="none" style={frameStyle}>
        <Touchable
          aria-label={label}
          aria-valuetext={accessibleValue}
          accessibilityHint={error}
          onPress={handleOpen}
          style={styles.button}
        >
          {children}
        </Touchable>
        {onClear && (
          <IconButton
            accessibleName={`Clear ${label.toLowerCase()}`}
            icon="close-circle"
            variant="plain"
            tone="muted"
            onPress={onClear}
          />
        )}
        {isOpen && renderPicker(() => setIsOpen(false))}
      </Row>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    minHeight: SIZE.control - 2 * BORDER_WIDTH.regular,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
