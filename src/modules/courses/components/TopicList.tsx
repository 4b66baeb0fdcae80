import type { FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import { ScreenList } from '@/components/layout/ScreenList';
import type { Topic } from '@/domain/topic';
import { TopicMenu } from '@/modules/courses/components/TopicMenu';
import { TopicRow } from '@/modules/courses/components/TopicRow';
import type { TopicMenuState, TopicPosition } from '@/modules/courses/hooks/useTopicCommands';

type TopicListProps = Pick<
  FlashListProps<Topic>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
> & {
  topics: readonly Topic[];
  onStatusChange: (topicId: string) => void;
};

/** The topic rows, and the menu that a row opens. */
export function TopicList({ topics, onStatusChange, ...listProps }: TopicListProps): ReactNode {
  const [menu, setMenu] = useState<TopicMenuState | null>(null);
  const menuIndex = topics.findIndex((topic) => topic.id === menu?.topicId);
  const menuTopic = topics[menuIndex];

  function getPosition(topic: Topic, index: number): TopicPosition {
    return { topic, previousTopicId: topics[index - 1]?.id, nextTopicId: topics[index + 1]?.id };
  }

  return (
    <>
      <ScreenList
        {...listProps}
        data={topics}
        keyExtractor={(topic) => topic.id}
        renderItem={({ item, index }) => (
          <TopicRow
            {...getPosition(item, index)}
            onOpenMenu={setMenu}
            onStatusChange={onStatusChange}
          />
        )}
      />
      {menu && menuTopic && (
        <TopicMenu
          {...getPosition(menuTopic, menuIndex)}
          positionText={`Topic ${menuIndex + 1} of ${topics.length}`}
          isRenaming={menu.isRenaming}
          onChange={setMenu}
        />
      )}
    </>
  );
}
