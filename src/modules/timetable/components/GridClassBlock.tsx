import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ROUTES } from '@/components/navigation/routes';
import { ChartLabel } from '@/components/ui/ChartLabel';
import { Touchable } from '@/components/ui/Touchable';
import { useChartFontScale } from '@/components/ui/useChartFontScale';
import type { TimeFormat } from '@/lib/clockTime';
import { getMinuteOffset } from '@/modules/timetable/components/gridMetrics';
import type { GridBlock } from '@/modules/timetable/model/gridLayout';
import { getClassAccessibleName } from '@/modules/timetable/model/scheduledClass';
import { useTheme } from '@/theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/tokens';
import { TEXT_VARIANTS } from '@/theme/typography';

type GridClassBlockProps = GridBlock & { startHour: number; timeFormat: TimeFormat };

const LETTER_BEFORE_DIGIT = /([A-Z])(?=\d)/;
const MAX_CODE_LINE_COUNT = 3;

/** Inserts a zero-width space, so that a narrow block wraps "NET101" as "NET" and "101". */
function insertBreakOpportunity(code: string): string {
  return code.replace(LETTER_BEFORE_DIGIT, '$1\u200B');
}

export const GridClassBlock = memo(function GridClassBlock({
  startHour,
  timeFormat,
  ...block
}: GridClassBlockProps): ReactNode {
  const { slot, course, columnIndex, columnCount } = block;
  const backgroundColor = useTheme().colors.container[course.color];
  const top = getMinuteOffset(block.startMinute, startHour);
  const height = getMinuteOffset(block.endMinute, startHour) - top;
  const bounds: ViewStyle = {
    top,
    height,
    left: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 / columnCount}%`,
  };

  const lineHeight = TEXT_VARIANTS.caption.lineHeight * useChartFontScale();
  const lineCount = Math.max(1, Math.floor((height - SPACING.sm) / lineHeight));
  const hasRoomLine = slot.room !== '' && lineCount > 2 && columnCount === 1;
  const codeLineCount = Math.min(MAX_CODE_LINE_COUNT, hasRoomLine ? lineCount - 1 : lineCount);

  return (
    <Touchable
      aria-label={getClassAccessibleName(block, timeFormat)}
      onPress={() => router.navigate(ROUTES.editSlot(slot.id))}
      style={[styles.target, bounds]}
    >
      <View
        style={[
          styles.block,
          lineCount === 1 ? styles.singleLine : styles.multiline,
          { backgroundColor },
        ]}
      >
        <ChartLabel
          variant={lineCount === 1 ? 'micro' : 'captionStrong'}
          color={course.color}
          isCentered
          numberOfLines={codeLineCount}
          adjustsFontSizeToFit={lineCount === 1}
          minimumFontScale={0.8}
        >
          {insertBreakOpportunity(course.code)}
        </ChartLabel>
        {hasRoomLine && <ChartLabel isCentered>{slot.room}</ChartLabel>}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { position: 'absolute', minWidth: 0, minHeight: 0, padding: BORDER_WIDTH.regular },
  block: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.tag },
  singleLine: { justifyContent: 'center' },
  multiline: { paddingTop: SPACING.xs },
});
