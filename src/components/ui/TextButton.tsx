import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/theme/colors';

type TextButtonProps = {
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  tone?: Tone;
  onPress: () => void;
};

export function TextButton({
  label,
  accessibleName = label,
  tone = 'primary',
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.button}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end' },
});
