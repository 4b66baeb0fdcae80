import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/theme/tokens';

type OverlayButtonsProps = {
  cancelLabel?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
};

export function OverlayButtons({
  cancelLabel = 'Cancel',
  confirmLabel,
  isDestructive,
  onCancel,
  onConfirm,
}: OverlayButtonsProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.button}>
        <Button label={cancelLabel} variant="tinted" tone="muted" onPress={onCancel} />
      </View>
      <View style={styles.button}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'tinted' : 'filled'}
          tone={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  button: { flexGrow: 1, minWidth: '44%' },
});
