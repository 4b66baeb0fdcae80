import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Returns the ID that a form saves under. It is fixed at mount, so saving twice adds one record. */
export function useRecordId(existingId?: string): string {
  const { generateId } = useServices();
  const [recordId] = useState(() => existingId ?? generateId());
  return recordId;
}
