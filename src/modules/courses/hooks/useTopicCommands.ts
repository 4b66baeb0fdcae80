import type { IconName } from '@/components/ui/Icon';
import type { Topic } from '@/domain/topic';
import { useActions } from '@/store/StoreContext';
import type { Tone } from '@/theme/colors';

/** A topic and its neighbors in the visible list. */
export type TopicPosition = {
  topic: Topic;
  previousTopicId: string | undefined;
  nextTopicId: string | undefined;
};

export type TopicMenuState = { topicId: string; isRenaming: boolean };

type TopicCommand = {
  label: string;
  icon: IconName;
  tone?: Tone;
  /** Undefined when the command does not apply, such as Move up on the first row. */
  execute: (() => void) | undefined;
};

/** Returns the commands of both the topic's action sheet and its accessibility actions. */
export function useTopicCommands(
  { topic, previousTopicId, nextTopicId }: TopicPosition,
  onMenuChange: (menu: TopicMenuState | null) => void,
): TopicCommand[] {
  const { moveTopic, deleteTopic } = useActions();

  function createMoveHandler(targetTopicId: string | undefined): TopicCommand['execute'] {
    return targetTopicId === undefined ? undefined : () => moveTopic(topic.id, targetTopicId);
  }

  function handleRename(): void {
    onMenuChange({ topicId: topic.id, isRenaming: true });
  }

  function handleDelete(): void {
    onMenuChange(null);
    deleteTopic(topic.id);
  }

  return [
    { label: 'Rename', icon: 'create-outline', execute: handleRename },
    { label: 'Move up', icon: 'arrow-up', execute: createMoveHandler(previousTopicId) },
    { label: 'Move down', icon: 'arrow-down', execute: createMoveHandler(nextTopicId) },
    { label: 'Delete', icon: 'trash-outline', tone: 'danger', execute: handleDelete },
  ];
}
