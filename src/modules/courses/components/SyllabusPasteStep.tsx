import type { ReactNode } from 'react';

import type { FieldBinding } from '@/components/form/fieldTypes';
import { TextField } from '@/components/form/TextField';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/navigation/StackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

type SyllabusPasteStepProps = FieldBinding<string> & { courseCode: string; onReview: () => void };

export function SyllabusPasteStep({
  courseCode,
  onReview,
  ...textField
}: SyllabusPasteStepProps): ReactNode {
  return (
    <>
      {/* In a footer, a double tap would also hit the next step's Add button. */}
      <StackHeader title="Paste syllabus">
        <Button label="Review" accessibleName="Review topics" isCompact onPress={onReview} />
      </StackHeader>
      <ScreenScrollView>
        <Card gap="lg">
          <Text variant="small" color="muted">
            Copy the {courseCode} syllabus from a PDF, web page or spreadsheet.
          </Text>
          <TextField
            {...textField}
            label="Syllabus text"
            placeholder="Touch and hold here, then choose Paste"
            lineCount={10}
            autoFocus
            autoCorrect={false}
          />
        </Card>
      </ScreenScrollView>
    </>
  );
}
