import type { ReactNode } from 'react';

import { useRouteCourse } from '@/components/course/useRouteCourse';
import { Screen } from '@/components/layout/Screen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { SyllabusImport } from '@/modules/courses/components/SyllabusImport';

export function SyllabusScreen(): ReactNode {
  const course = useRouteCourse();
  if (!course) {
    return <NotFoundScreen subject="Course" />;
  }
  return (
    <Screen>
      <SyllabusImport course={course} />
    </Screen>
  );
}
