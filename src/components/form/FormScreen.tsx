import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

type FormScreenProps = {
  title: string;
  onSave: () => void;
  /** If set, a Delete button follows the fields. */
  onDelete?: () => void;
  children: ReactNode;
};

export function FormScreen({ title, onSave, onDelete, children }: FormScreenProps): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <Screen>
      <HeaderBar
        title={title}
        leading={
          <Touchable aria-label="Cancel" onPress={closeScreen}>
            <Text variant="bodyStrong" color="primary">
              Cancel
            </Text>
          </Touchable>
        }
        trailing={<Button label="Save" isCompact onPress={onSave} />}
      />
      <ScreenScrollView>
        <Card gap="lg">{children}</Card>
        {onDelete && (
          <Button
            label="Delete"
            icon="trash-outline"
            variant="tinted"
            tone="danger"
            onPress={onDelete}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
