import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStoreState } from '@/store/StoreContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SCREEN_MARGIN, SIZE, SPACING } from '@/theme/tokens';

/** Shows the store's current toast, if there is one. */
export function ToastMessage(): ReactNode {
  const styles = useStyles();
  const toast = useStoreState((state) => state.toast);
  if (!toast) {
    return null;
  }
  return (
    <Row style={styles.toast}>
      <Icon name={toast.kind === 'error' ? 'alert-circle' : 'checkmark-circle'} color="inverse" />
      <Text role="alert" variant="label" color="inverse" style={styles.message}>
        {toast.message}
      </Text>
      {toast.onUndo && (
        <Touchable aria-label="Undo" onPress={toast.onUndo} style={styles.undoButton}>
          <Text variant="label" style={styles.undoLabel}>
            Undo
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    alignSelf: 'center',
    minHeight: SIZE.control,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.foreground.text,
    boxShadow: `0 8px 24px ${colors.floatingShadow}`,
  },
  message: { paddingVertical: SPACING.md },
  undoButton: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  undoLabel: { color: colors.gradientTop, textDecorationLine: 'underline' },
}));
