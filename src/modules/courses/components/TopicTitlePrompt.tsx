import type { ReactNode, Ref } from 'react';

import { TextPrompt, type TextPromptHandle } from '@/components/overlay/TextPrompt';
import { validateTopicTitle } from '@/domain/topic';

type TopicTitlePromptProps = {
  ref: Ref<TextPromptHandle>;
  title: string;
  onConfirm: (title: string) => void;
  onCancel: () => void;
};

export function TopicTitlePrompt({ title, ...promptProps }: TopicTitlePromptProps): ReactNode {
  return (
    <TextPrompt
      {...promptProps}
      label="Topic title"
      lineCount={3}
      initialValue={title}
      confirmLabel="Save"
      validateText={validateTopicTitle}
    />
  );
}
