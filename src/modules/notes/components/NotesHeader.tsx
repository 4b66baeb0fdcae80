import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { TabHeader } from '@/components/navigation/TabHeader';
import { IconButton } from '@/components/ui/IconButton';
import { formatCount, formatInteger } from '@/lib/numberFormat';

type NotesHeaderProps = {
  visibleCount: number;
  totalCount: number;
  /** The course that a new note starts with. */
  courseId?: string;
};

export function NotesHeader({ visibleCount, totalCount, courseId }: NotesHeaderProps): ReactNode {
  const totalText = formatCount(totalCount, 'note');
  return (
    <TabHeader
      title="Notes"
      subtitle={
        visibleCount < totalCount ? `${formatInteger(visibleCount)} of ${totalText}` : totalText
      }
    >
      <IconButton
        accessibleName="Add note"
        icon="add"
        variant="filled"
        onPress={() => router.navigate(ROUTES.newNote({ courseId }))}
      />
    </TabHeader>
  );
}
