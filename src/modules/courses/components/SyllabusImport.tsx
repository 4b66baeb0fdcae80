import { useState, type ReactNode } from 'react';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import type { Course } from '@/domain/course';
import { SyllabusPasteStep } from '@/modules/courses/components/SyllabusPasteStep';
import { SyllabusReviewStep } from '@/modules/courses/components/SyllabusReviewStep';
import { useCourseTopics } from '@/modules/courses/hooks/useCourseTopics';
import { createSyllabusReview, type ReviewItem } from '@/modules/courses/model/syllabusReview';
import { useActions } from '@/store/StoreContext';

export function SyllabusImport({ course }: { course: Course }): ReactNode {
  const courseTopics = useCourseTopics(course.id);
  const { importTopics } = useActions();
  const closeScreen = useCloseScreen();
  const [step, setStep] = useState<'paste' | 'review'>('paste');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  // Kept until `text` changes, so that stepping back loses no selection or edit.
  const [items, setItems] = useState<ReviewItem[]>([]);
  const runFinalAction = useDiscardGuard({
    isDirty: text.trim() !== '',
    onStepBack: step === 'review' ? () => setStep('paste') : undefined,
  });

  function handleTextChange(nextText: string): void {
    setText(nextText);
    setError(undefined);
    setItems([]);
  }

  function handleReview(): void {
    if (items.length === 0) {
      const review = createSyllabusReview(text, courseTopics);
      if (review.status === 'rejected') {
        setError(review.message);
        return;
      }
      setItems(review.items);
    }
    setStep('review');
  }

  function handleAdd(titles: string[]): void {
    runFinalAction(() => importTopics(course.id, titles), closeScreen);
  }

  if (step === 'review') {
    return <SyllabusReviewStep items={items} setItems={setItems} onAdd={handleAdd} />;
  }
  return (
    <SyllabusPasteStep
      courseCode={course.code}
      value={text}
      error={error}
      onChange={handleTextChange}
      onReview={handleReview}
    />
  );
}
