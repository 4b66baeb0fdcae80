import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getButtonColors } from '@/components/ui/getButtonColors';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

type TagProps = { label: string; tone: Tone; variant?: 'tinted' | 'filled' };

export function Tag({ label, tone, variant = 'tinted' }: TagProps): ReactNode {
  const { backgroundColor, contentColor } = getButtonColors(useTheme().colors, variant, tone);
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Text variant="captionStrong" color={contentColor} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
});
