import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CardRow } from '@/components/ui/CardRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTextColumnStyle } from '@/components/ui/useTextColumnStyle';
import { TopicStatusChip } from '@/modules/courses/components/TopicStatusChip';
import {
  useTopicCommands,
  type TopicMenuState,
  type TopicPosition,
} from '@/modules/courses/hooks/useTopicCommands';
import { SIZE, SPACING } from '@/theme/tokens';

type TopicRowProps = TopicPosition & {
  onOpenMenu: (menu: TopicMenuState | null) => void;
  onStatusChange: (topicId: string) => void;
};

export const TopicRow = memo(function TopicRow({
  onOpenMenu,
  onStatusChange,
  ...position
}: TopicRowProps): ReactNode {
  const { topic, previousTopicId, nextTopicId } = position;
  const columnStyle = useTextColumnStyle();
  const commands = useTopicCommands(position, onOpenMenu);

  function handleOpenMenu(): void {
    onOpenMenu({ topicId: topic.id, isRenaming: false });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    commands.find((command) => command.label === nativeEvent.actionName)?.execute?.();
  }

  const longPress = Gesture.LongPress().runOnJS(true).onStart(handleOpenMenu).withTestId(topic.id);
  const accessibilityActions = commands
    .filter((command) => command.execute)
    .map(({ label }) => ({ name: label, label }));

  return (
    <CardRow isFirst={previousTopicId === undefined} isLast={nextTopicId === undefined}>
      <Row canWrap>
        <GestureDetector gesture={longPress} touchAction="pan-y">
          <View collapsable={false} style={columnStyle}>
            <Touchable
              aria-label={topic.title}
              accessibilityHint="Opens rename, move and delete"
              accessibilityActions={accessibilityActions}
              onAccessibilityAction={handleAccessibilityAction}
              onPress={handleOpenMenu}
              style={styles.title}
            >
              <Text>{topic.title}</Text>
            </Touchable>
          </View>
        </GestureDetector>
        {/* The key stops a recycled row from animating from another topic's color. */}
        <TopicStatusChip key={topic.id} topic={topic} onStatusChange={onStatusChange} />
      </Row>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  title: { minHeight: SIZE.listRow, paddingVertical: SPACING.sm },
});
