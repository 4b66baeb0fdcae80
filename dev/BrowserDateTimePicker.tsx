import { useRef, type ReactNode } from 'react';

import { Overlay } from '@/components/overlay/Overlay';
import { OverlayButtons } from '@/components/overlay/OverlayButtons';
import type { DateTimePickerProps } from '@/services/Services';

const LATEST_DATE = '9999-12-31';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  maximumDate = LATEST_DATE,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleConfirm(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  return (
    <Overlay variant="sheet" title={title} onClose={onDismiss}>
      <input
        ref={inputRef}
        className="picker-input"
        aria-label={`Choose a ${mode}`}
        type={mode}
        required
        defaultValue={value}
        max={mode === 'date' ? maximumDate : undefined}
      />
      <OverlayButtons confirmLabel="Done" onCancel={onDismiss} onConfirm={handleConfirm} />
    </Overlay>
  );
}
