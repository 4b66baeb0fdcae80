import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { addDays, getWeekStart, type CalendarDate, type DateRange } from '@/lib/calendarDate';
import { formatDateRange } from '@/lib/dateFormat';
import { useActions } from '@/store/StoreContext';
import { SPACING } from '@/theme/tokens';

export function WeekSelector({ week, today }: { week: DateRange; today: CalendarDate }): ReactNode {
  const { selectStudyWeek } = useActions();
  const rangeText = formatDateRange(week, today);
  return (
    <Row isJustified gap="none" style={styles.selector}>
      <IconButton
        accessibleName="Previous week"
        icon="chevron-back"
        variant="plain"
        onPress={() => selectStudyWeek(addDays(week.start, -1))}
      />
      {week.start === getWeekStart(today) ? (
        <Text role="heading" variant="bodyStrong" isCentered>
          This week · {rangeText}
        </Text>
      ) : (
        <Touchable
          aria-label={`${rangeText}, Back to this week`}
          onPress={() => selectStudyWeek(today)}
          style={styles.label}
        >
          <Text variant="bodyStrong" isCentered>
            {rangeText}
          </Text>
          <Text variant="captionStrong" color="primary" isCentered>
            Back to this week
          </Text>
        </Touchable>
      )}
      <IconButton
        accessibleName="Next week"
        icon="chevron-forward"
        variant="plain"
        onPress={() => selectStudyWeek(addDays(week.end, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  selector: { marginHorizontal: -SPACING.md, marginTop: -SPACING.sm },
  label: { flex: 1 },
});
