import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';

type NoTopicsCardProps = {
  isFiltered: boolean;
  onClearFilter: () => void;
  onPasteSyllabus: () => void;
};

export function NoTopicsCard({
  isFiltered,
  onClearFilter,
  onPasteSyllabus,
}: NoTopicsCardProps): ReactNode {
  return (
    <ListCard>
      {isFiltered ? (
        <EmptyState
          isCompact
          icon="funnel"
          title="No matching topics"
          message="No topic in this course has that status."
        >
          <Button label="Show all topics" variant="tinted" onPress={onClearFilter} />
        </EmptyState>
      ) : (
        <EmptyState
          isCompact
          icon="clipboard"
          title="Add every topic at once"
          message="Copy the syllabus from a PDF, web page or spreadsheet."
        >
          <Button label="Paste syllabus" onPress={onPasteSyllabus} />
        </EmptyState>
      )}
    </ListCard>
  );
}
