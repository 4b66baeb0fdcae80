import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { formatCount } from '@/lib/numberFormat';
import { ReviewItemRow } from '@/modules/courses/components/ReviewItemRow';
import { isFoundTopic, type ReviewItem } from '@/modules/courses/model/syllabusReview';
import { SPACING } from '@/theme/tokens';

type ReviewItemListProps = {
  items: readonly ReviewItem[];
  onItemChange: (item: ReviewItem) => void;
  onItemEdit: (item: ReviewItem) => void;
  onSelectAll: (isSelected: boolean) => void;
};

const SKIPPED_HEADER = 'skipped-header';

type ListEntry = ReviewItem | typeof SKIPPED_HEADER;

function isSectionBoundary(entry: ListEntry | undefined): boolean {
  return entry === undefined || entry === SKIPPED_HEADER;
}

export function ReviewItemList({
  items,
  onItemChange,
  onItemEdit,
  onSelectAll,
}: ReviewItemListProps): ReactNode {
  const [areSkippedVisible, setAreSkippedVisible] = useState(true);
  const foundItems = items.filter(isFoundTopic);
  const skippedItems = items.filter((item) => !isFoundTopic(item));
  const hasSelection = foundItems.some((item) => item.isSelected);
  const entries: ListEntry[] =
    skippedItems.length === 0
      ? foundItems
      : [...foundItems, SKIPPED_HEADER, ...(areSkippedVisible ? skippedItems : [])];

  function renderEntry({ item, index }: { item: ListEntry; index: number }): ReactElement {
    if (item === SKIPPED_HEADER) {
      return (
        <View style={styles.skippedHeader}>
          <SectionHeader title={`${formatCount(skippedItems.length, 'line')} skipped`}>
            <TextButton
              label={areSkippedVisible ? 'Hide' : 'Show'}
              onPress={() => setAreSkippedVisible(!areSkippedVisible)}
            />
          </SectionHeader>
        </View>
      );
    }
    return (
      <ReviewItemRow
        item={item}
        isFirst={isSectionBoundary(entries[index - 1])}
        isLast={isSectionBoundary(entries[index + 1])}
        onChange={onItemChange}
        onEdit={onItemEdit}
      />
    );
  }

  return (
    <ScreenList
      data={entries}
      keyExtractor={(entry) => (entry === SKIPPED_HEADER ? entry : entry.id)}
      getItemType={(entry) => (entry === SKIPPED_HEADER ? entry : 'item')}
      renderItem={renderEntry}
      ListHeaderComponent={
        <SectionHeader title={`${formatCount(foundItems.length, 'topic')} found`}>
          {(hasSelection || foundItems.some((item) => !item.isInCourse)) && (
            <TextButton
              label={hasSelection ? 'Select none' : 'Select all'}
              onPress={() => onSelectAll(!hasSelection)}
            />
          )}
        </SectionHeader>
      }
    />
  );
}

const styles = StyleSheet.create({
  skippedHeader: { paddingTop: SPACING.md },
});
