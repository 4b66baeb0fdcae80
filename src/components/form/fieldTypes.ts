import type { Ref } from 'react';

export type FieldHandle = { focus: () => void };

/** Connects an input to its state. `useFormField` supplies these props in a form. */
export type FieldBinding<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  focusRef?: Ref<FieldHandle>;
};
