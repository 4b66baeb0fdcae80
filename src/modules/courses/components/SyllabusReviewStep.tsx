import {
  useCallback,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { FieldError } from '@/components/form/FieldError';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackHeader } from '@/components/navigation/StackHeader';
import { Overlay } from '@/components/overlay/Overlay';
import type { TextPromptHandle } from '@/components/overlay/TextPrompt';
import { Button } from '@/components/ui/Button';
import { normalizeLine } from '@/domain/validation';
import { formatCount } from '@/lib/numberFormat';
import { upsertRecord } from '@/lib/records';
import { ReviewItemList } from '@/modules/courses/components/ReviewItemList';
import { TopicTitlePrompt } from '@/modules/courses/components/TopicTitlePrompt';
import {
  getReviewItemError,
  isFoundTopic,
  type ReviewItem,
} from '@/modules/courses/model/syllabusReview';

type SyllabusReviewStepProps = {
  items: readonly ReviewItem[];
  setItems: Dispatch<SetStateAction<ReviewItem[]>>;
  onAdd: (titles: string[]) => void;
};

export function SyllabusReviewStep({ items, setItems, onAdd }: SyllabusReviewStepProps): ReactNode {
  const [editedItem, setEditedItem] = useState<ReviewItem | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const promptRef = useRef<TextPromptHandle>(null);
  const selectedTitles = items.filter((item) => item.isSelected).map((item) => item.title);

  const handleItemChange = useCallback(
    (item: ReviewItem) => setItems((currentItems) => upsertRecord(currentItems, item)),
    [setItems],
  );

  function handleSelectAll(isSelected: boolean): void {
    setItems(
      items.map((item) =>
        isFoundTopic(item) ? { ...item, isSelected: isSelected && !item.isInCourse } : item,
      ),
    );
  }

  function handleCloseEditor(): void {
    setEditedItem(null);
  }

  function handleTitleChange(item: ReviewItem, text: string): void {
    const title = normalizeLine(text);
    handleItemChange({
      ...item,
      title,
      isSelected: true,
      isInCourse: item.isInCourse && title === item.title,
    });
    handleCloseEditor();
  }

  function handleAdd(): void {
    setIsSubmitted(true);
    const invalidItem = items.find((item) => getReviewItemError(item) !== undefined);
    if (invalidItem) {
      setEditedItem(invalidItem);
    } else if (selectedTitles.length > 0) {
      onAdd(selectedTitles);
    }
  }

  return (
    <>
      <StackHeader title="Review topics" />
      <ReviewItemList
        items={items}
        onItemChange={handleItemChange}
        onItemEdit={setEditedItem}
        onSelectAll={handleSelectAll}
      />
      <ScreenFooter>
        {isSubmitted && selectedTitles.length === 0 && (
          <FieldError message="Tick at least one topic" />
        )}
        <Button label={`Add ${formatCount(selectedTitles.length, 'topic')}`} onPress={handleAdd} />
      </ScreenFooter>
      {editedItem && (
        <Overlay
          variant="dialog"
          title="Edit topic"
          onClose={() => promptRef.current?.requestClose()}
        >
          <TopicTitlePrompt
            ref={promptRef}
            title={editedItem.title}
            onConfirm={(text) => handleTitleChange(editedItem, text)}
            onCancel={handleCloseEditor}
          />
        </Overlay>
      )}
    </>
  );
}
