import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen subject="Page" />;
}
