import { useRef, type ReactNode } from 'react';

import { Overlay } from '@/components/overlay/Overlay';
import { SheetRows } from '@/components/overlay/SheetRows';
import type { TextPromptHandle } from '@/components/overlay/TextPrompt';
import { PressableRow } from '@/components/ui/PressableRow';
import { TopicTitlePrompt } from '@/modules/courses/components/TopicTitlePrompt';
import {
  useTopicCommands,
  type TopicMenuState,
  type TopicPosition,
} from '@/modules/courses/hooks/useTopicCommands';
import { useActions } from '@/store/StoreContext';

type TopicMenuProps = TopicPosition & {
  /** Example: "Topic 4 of 8". The sheet can cover the row, so this shows the effect of a move. */
  positionText: string;
  isRenaming: boolean;
  onChange: (menu: TopicMenuState | null) => void;
};

export function TopicMenu({
  positionText,
  isRenaming,
  onChange,
  ...position
}: TopicMenuProps): ReactNode {
  const { topic } = position;
  const { renameTopic } = useActions();
  const commands = useTopicCommands(position, onChange);
  const promptRef = useRef<TextPromptHandle>(null);

  function handleClose(): void {
    onChange(null);
  }

  function handleRename(title: string): void {
    if (renameTopic(topic.id, title).status === 'saved') {
      handleClose();
    }
  }

  if (isRenaming) {
    return (
      <Overlay
        variant="dialog"
        title="Rename topic"
        onClose={() => promptRef.current?.requestClose()}
      >
        <TopicTitlePrompt
          ref={promptRef}
          title={topic.title}
          onConfirm={handleRename}
          onCancel={handleClose}
        />
      </Overlay>
    );
  }
  return (
    <Overlay variant="sheet" title={topic.title} subtitle={positionText} onClose={handleClose}>
      <SheetRows>
        {commands.map(({ label, icon, tone, execute }) => (
          <PressableRow key={label} title={label} icon={icon} tone={tone} onPress={execute} />
        ))}
      </SheetRows>
    </Overlay>
  );
}
