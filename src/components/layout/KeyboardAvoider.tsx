import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';

/**
 * Fills the window above the keyboard. Android is edge-to-edge and does not resize the window, so
 * both platforms use padding.
 */
export function KeyboardAvoider({ style, ...viewProps }: ViewProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, style]}
      {...viewProps}
    />
  );
}
