import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import type { FieldBinding } from '@/components/form/fieldTypes';
import type { RecordForm } from '@/components/form/useRecordForm';

/** Call in the order of the fields on screen: Save focuses the first invalid one in that order. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>>(
  form: RecordForm<Values>,
  name: Name,
): FieldBinding<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: (_value, values) => form.validateValues(values)[name] },
  });

  function handleChange(value: FieldPathValue<Values, Name>): void {
    field.onChange(value);
    form.refreshErrors();
  }

  return {
    value: field.value,
    onChange: handleChange,
    error: fieldState.error?.message,
    focusRef: field.ref,
  };
}
