import { useRef, type ReactNode } from 'react';

import { Overlay } from '@/components/overlay/Overlay';
import { TextPrompt, type TextPromptHandle } from '@/components/overlay/TextPrompt';
import { validateWeeklyTarget } from '@/domain/settings';
import { toDecimalHours } from '@/lib/duration';
import { parseHoursInput } from '@/modules/study/model/durationInput';
import { useWeeklyTargetMinutes } from '@/store/selectorHooks';
import { useActions } from '@/store/StoreContext';

export function WeeklyTargetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const targetMinutes = useWeeklyTargetMinutes();
  const { setWeeklyTarget } = useActions();
  const promptRef = useRef<TextPromptHandle>(null);

  function handleConfirm(text: string): void {
    if (setWeeklyTarget(parseHoursInput(text)).status === 'saved') {
      onClose();
    }
  }

  return (
    <Overlay
      variant="dialog"
      title="Weekly target"
      subtitle="It applies to every week. Enter 0 to clear it."
      onClose={() => promptRef.current?.requestClose()}
    >
      <TextPrompt
        ref={promptRef}
        label="Hours per week"
        placeholder="e.g. 10"
        keyboardType="decimal-pad"
        selectTextOnFocus
        initialValue={targetMinutes === 0 ? '' : String(toDecimalHours(targetMinutes, 2))}
        confirmLabel="Save"
        validateText={(text) => validateWeeklyTarget(parseHoursInput(text))}
        onConfirm={handleConfirm}
        onCancel={onClose}
      />
    </Overlay>
  );
}
