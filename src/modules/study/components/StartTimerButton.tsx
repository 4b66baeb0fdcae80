import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CoursePickerSheet } from '@/components/course/CoursePickerSheet';
import { Button } from '@/components/ui/Button';
import { useActiveCourses } from '@/store/selectorHooks';
import { useActions } from '@/store/StoreContext';

export function StartTimerButton(): ReactNode {
  const courses = useActiveCourses();
  const { startTimer } = useActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePress(): void {
    if (courses.length === 0) {
      startTimer(null);
    } else {
      setIsPickerOpen(true);
    }
  }

  return (
    <View>
      <Button label="Start timer" icon="play" variant="tinted" onPress={handlePress} />
      {isPickerOpen && (
        <CoursePickerSheet
          title="What are you studying?"
          courses={courses}
          isOptional
          onSelect={startTimer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
