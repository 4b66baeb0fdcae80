import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmation } from '@/components/overlay/ConfirmationProvider';
import type { ActionResult } from '@/store/storeTypes';

type DiscardGuardOptions = {
  isDirty: boolean;
  onDiscard?: () => void;
  /** If set, leaving calls it in place of the question, and the screen stays. */
  onStepBack?: () => void;
};

/** Runs `action`, and calls `onSaved` if it saves. After that, further calls do nothing. */
type RunFinalAction = (action: () => ActionResult, onSaved: () => void) => void;

/** Asks before Cancel, Back or a swipe removes a dirty screen, until its final action has saved. */
export function useDiscardGuard({
  isDirty,
  onDiscard,
  onStepBack,
}: DiscardGuardOptions): RunFinalAction {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isFinishedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(data.action);
    } else if (onStepBack) {
      onStepBack();
    } else {
      requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here will not be saved.',
        cancelLabel: 'Keep editing',
        confirmLabel: 'Discard',
        onConfirm: () => {
          if (!isFinishedRef.current) {
            isFinishedRef.current = true;
            onDiscard?.();
            navigation.dispatch(data.action);
          }
        },
      });
    }
  });

  return function runFinalAction(action, onSaved) {
    if (!isFinishedRef.current && action().status === 'saved') {
      isFinishedRef.current = true;
      onSaved();
    }
  };
}
