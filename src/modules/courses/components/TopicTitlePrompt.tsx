import type { ReactNode } from 'react';

import { TextPrompt } from '@/components/overlay/TextPrompt';
import { validateTopicTitle } from '@/domain/topic';

type TopicTitlePromptProps = {
  title: string;
  onConfirm: (title: string) => void;
  onCancel: () => void;
};

export function TopicTitlePrompt({ title, onConfirm, onCancel }: TopicTitlePromptProps): ReactNode {
  return (
    <TextPrompt
      label="Topic title"
      lineCount={3}
      initialValue={title}
      confirmLabel="Save"
      validateText={validateTopicTitle}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
