import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow, type RowPosition } from '@/components/ui/CardRow';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SkipReason } from '@/modules/courses/model/syllabus/types';
import { getReviewItemError, type ReviewItem } from '@/modules/courses/model/syllabusReview';
import { SIZE, SPACING } from '@/theme/tokens';

type ReviewItemRowProps = RowPosition & {
  item: ReviewItem;
  onChange: (item: ReviewItem) => void;
  onEdit: (item: ReviewItem) => void;
};

const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  heading: 'Heading',
  course_details: 'Course details',
  reference_section: 'Reading list',
  objective_section: 'Objectives',
  table_details: 'Table details',
  link: 'Link',
  no_words: 'No words',
  duplicate: 'Repeated topic',
};

function getCaption({ isInCourse, skipReason }: ReviewItem): string | undefined {
  if (isInCourse) {
    return 'Already in this course';
  }
  return skipReason === null ? undefined : SKIP_REASON_LABELS[skipReason];
}

export const ReviewItemRow = memo(function ReviewItemRow({
  item,
  onChange,
  onEdit,
  ...position
}: ReviewItemRowProps): ReactNode {
  const { title, isSelected } = item;
  const error = getReviewItemError(item);
  const caption = error ?? getCaption(item);
  return (
    <CardRow {...position}>
      <Row gap="none" style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={title}
          aria-checked={isSelected}
          accessibilityHint={caption}
          onPress={() => onChange({ ...item, isSelected: !isSelected })}
          style={styles.checkbox}
        >
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            color={isSelected ? 'primary' : 'muted'}
            size="lg"
          />
          <Column isFlexible>
            <Text numberOfLines={4}>{title}</Text>
            {caption !== undefined && (
              <Text variant="caption" color={error === undefined ? 'muted' : 'danger'}>
                {caption}
              </Text>
            )}
          </Column>
        </Touchable>
        <IconButton
          accessibleName={`Edit ${title}`}
          icon="create-outline"
          variant="plain"
          tone="muted"
          onPress={() => onEdit(item)}
        />
      </Row>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.sm },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.listRow,
    paddingVertical: SPACING.sm,
  },
});
