import type { ReactNode } from 'react';

import { SessionForm } from '@/modules/study/components/SessionForm';
import { useSelectedWeek } from '@/modules/study/hooks/useSelectedWeek';
import { getDefaultSessionDate } from '@/modules/study/model/sessionFormValues';
import { useCurrentDate } from '@/services/clock';
import { useRecordId } from '@/services/useRecordId';

export function NewSessionScreen(): ReactNode {
  const sessionId = useRecordId();
  const today = useCurrentDate();
  const date = getDefaultSessionDate(useSelectedWeek(today), today);
  return (
    <SessionForm
      sessionId={sessionId}
      isNew
      defaultInput={{ date, minutes: 0, courseId: null, note: '' }}
    />
  );
}
