import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Topic, TopicStatus } from '@/domain/topic';
import { TOPIC_STATUS_LABELS } from '@/modules/courses/model/topicProgress';
import { useServices } from '@/services/ServicesContext';
import { useActions } from '@/store/StoreContext';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { RADIUS, SIZE, SPACING, TIMING_CONFIG } from '@/theme/tokens';

type TopicStatusChipProps = { topic: Topic; onStatusChange: (topicId: string) => void };

const STATUS_APPEARANCES: Record<TopicStatus, { icon: IconName; tone: Tone }> = {
  not_started: { icon: 'ellipse-outline', tone: 'muted' },
  in_progress: { icon: 'contrast', tone: 'warning' },
  completed: { icon: 'checkmark-circle', tone: 'primary' },
};

/** Fits the longest label, so that a tap does not reflow the row. */
const CHIP_MIN_WIDTH = 120;

export function TopicStatusChip({ topic, onStatusChange }: TopicStatusChipProps): ReactNode {
  const { cycleTopicStatus } = useActions();
  const { playHapticFeedback } = useServices();
  const { icon, tone } = STATUS_APPEARANCES[topic.status];
  const label = TOPIC_STATUS_LABELS[topic.status];
  const backgroundColor = useTheme().colors.container[tone];
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, TIMING_CONFIG),
  }));

  function handlePress(): void {
    if (cycleTopicStatus(topic.id).status === 'saved') {
      playHapticFeedback();
      onStatusChange(topic.id);
    }
  }

  return (
    <Touchable
      aria-label={`${topic.title}, ${label}`}
      accessibilityHint="Changes the status"
      onPress={handlePress}
    >
      <Animated.View style={[styles.chip, colorStyle]}>
        <Icon name={icon} color={tone} size="sm" />
        <Text variant="label" color={tone}>
          {label}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: CHIP_MIN_WIDTH,
    minHeight: SIZE.chip,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
  },
});
