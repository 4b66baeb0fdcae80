import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { findById } from '@/lib/records';
import { SessionForm } from '@/modules/study/components/SessionForm';
import { useStoreState } from '@/store/StoreContext';

export function EditSessionScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useStoreState((state) => findById(state.sessions, sessionId));
  if (!session) {
    return <NotFoundScreen subject="Session" />;
  }
  return <SessionForm sessionId={session.id} isNew={false} defaultInput={session} />;
}
