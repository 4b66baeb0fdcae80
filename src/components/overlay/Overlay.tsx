import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSafeBottomInset } from '@/components/layout/bottomInsets';
import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider';
import { ViewportScrollView } from '@/components/layout/ViewportScrollView';
import { FadeInView } from '@/components/overlay/FadeInView';
import { ToastMessage } from '@/components/overlay/ToastMessage';
import { useOverlayRegistration } from '@/components/overlay/ToastProvider';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/createStylesHook';
import { BORDER_WIDTH, RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/tokens';

type OverlayProps = {
  variant: 'sheet' | 'dialog';
  title: string;
  subtitle?: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  /** Called for Android Back, the screen reader's escape gesture and a tap outside the panel. */
  onClose: () => void;
  children: ReactNode;
};

const DIALOG_MAX_WIDTH = 328;

/**
 * A modal panel that is open for as long as it is mounted. iOS presents one Modal at a time, so a
 * flow of two steps changes the props of one Overlay and does not open a second.
 */
export function Overlay({
  variant,
  title,
  subtitle,
  illustration,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.lg;
  const paddingBottom = useSafeBottomInset();
  useOverlayRegistration();

  // KeyboardAvoider does not avoid a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On iOS, an animated dismissal would overlap the navigation that a confirmation starts.
      animationType="none"
      onRequestClose={onClose}
    >
      <FadeInView>
        {/* A collapsable view is not the native parent of its children, and gets no escape gesture. */}
        <KeyboardAvoider collapsable={false} style={styles.scrim} onAccessibilityEscape={onClose}>
          <View style={[styles.frame, { paddingTop, paddingBottom }]}>
            {/* Without onAccessibilityTap, VoiceOver taps the center, which the panel covers. */}
            <Pressable
              role="button"
              aria-label="Close"
              onPress={onClose}
              onAccessibilityTap={onClose}
              style={styles.backdrop}
            />
            <View style={[styles.panel, styles[variant]]}>
              <ViewportScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {illustration}
                <View>
                  <Text role="heading" variant="heading" numberOfLines={3}>
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="small" color="muted">
                      {subtitle}
                    </Text>
                  )}
                </View>
                {children}
              </ViewportScrollView>
            </View>
            <View style={[styles.toast, { top: paddingTop }]}>
              <ToastMessage />
            </View>
          </View>
        </KeyboardAvoider>
      </FadeInView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', paddingHorizontal: SCREEN_MARGIN },
  backdrop: StyleSheet.absoluteFill,
  panel: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.dialog,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sheet: { maxHeight: '90%', marginTop: 'auto' },
  dialog: { maxWidth: DIALOG_MAX_WIDTH, marginVertical: 'auto', padding: SPACING.xs },
  content: { gap: SPACING.md, padding: SPACING.lg },
  toast: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
}));
