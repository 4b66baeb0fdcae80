import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { findById } from '@/lib/records';
import { SlotForm } from '@/modules/timetable/components/SlotForm';
import { useStoreState } from '@/store/StoreContext';

export function EditSlotScreen(): ReactNode {
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const slot = useStoreState((state) => findById(state.slots, slotId));
  if (!slot) {
    return <NotFoundScreen subject="Class" />;
  }
  const { id, day, ...fields } = slot;
  return <SlotForm existingSlotId={id} defaultValues={{ ...fields, days: [day] }} />;
}
