import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import type { FieldErrors } from '@/domain/validation';
import type { ActionResult } from '@/store/storeTypes';

type RecordFormOptions<Values> = {
  defaultValues: DefaultValues<Values>;
  /** True when `defaultValues` are themselves unsaved input, as in a restored draft. */
  isInitiallyDirty?: boolean;
  validateValues: (values: Values) => FieldErrors<Values>;
  saveValues: (values: Values) => ActionResult;
  /** Defaults to closing the screen. */
  onSaved?: (values: Values) => void;
  onDiscard?: () => void;
};

export type RecordForm<Values extends FieldValues> = {
  control: Control<Values>;
  isDirty: boolean;
  validateValues: (values: Values) => FieldErrors<Values>;
  /** After the first Save, updates every error, since one field can affect another. */
  refreshErrors: () => void;
  focusField: (name: FieldPath<Values>) => void;
  submitForm: () => void;
  /** Runs `action` and, if it saves, closes the form without asking about changes. */
  closeAfterAction: (action: () => ActionResult) => void;
};

export function useRecordForm<Values extends FieldValues>(
  options: RecordFormOptions<Values>,
): RecordForm<Values> {
  const closeScreen = useCloseScreen();
  const {
    defaultValues,
    isInitiallyDirty = false,
    validateValues,
    saveValues,
    onSaved = closeScreen,
    onDiscard,
  } = options;
  const { control, formState, handleSubmit, setFocus, trigger } = useForm<Values>({
    defaultValues,
  });
  const { isSubmitted } = formState;
  const isDirty = formState.isDirty || isInitiallyDirty;
  const runFinalAction = useDiscardGuard({ isDirty, onDiscard });

  function handleValidValues(values: Values): void {
    runFinalAction(
      () => saveValues(values),
      () => onSaved(values),
    );
  }

  function refreshErrors(): void {
    if (isSubmitted) {
      void trigger();
    }
  }

  return {
    control,
    isDirty,
    validateValues,
    refreshErrors,
    focusField: setFocus,
    submitForm: () => void handleSubmit(handleValidValues)(),
    closeAfterAction: (action) => runFinalAction(action, closeScreen),
  };
}
