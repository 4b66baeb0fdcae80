import type { ReactNode } from 'react';

import { OverlayButtons } from '@/components/overlay/OverlayButtons';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

type DiscardQuestionProps = { onKeep: () => void; onDiscard: () => void };

const QUESTION = 'Discard changes?';

/** Asks inside an open Overlay, since iOS cannot present a second Modal over it. */
export function DiscardQuestion({ onKeep, onDiscard }: DiscardQuestionProps): ReactNode {
  useAnnouncement(QUESTION);
  return (
    <>
      <Text role="alert" variant="bodyStrong">
        {QUESTION}
      </Text>
      <OverlayButtons
        isDestructive
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onCancel={onKeep}
        onConfirm={onDiscard}
      />
    </>
  );
}
