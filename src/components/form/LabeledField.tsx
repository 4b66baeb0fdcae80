import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

export type FieldLabelOptions = { label: string; isOptional?: boolean };

type LabeledFieldProps = FieldLabelOptions & {
  ref?: Ref<View>;
  error?: string;
  children: ReactNode;
};

export function LabeledField({
  ref,
  label,
  isOptional,
  error,
  children,
}: LabeledFieldProps): ReactNode {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="small" color="muted">
            {' (optional)'}
          </Text>
        )}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
