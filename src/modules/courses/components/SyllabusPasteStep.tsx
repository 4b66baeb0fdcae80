import type { ReactNode } from 'react';

import type { FieldBinding } from '@/components/form/fieldTypes';
import { TextField } from '@/components/form/TextField';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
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
      <StackHeader title="Paste syllabus" />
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
      <ScreenFooter>
        <Button label="Review topics" onPress={onReview} />
      </ScreenFooter>
    </>
  );
}
