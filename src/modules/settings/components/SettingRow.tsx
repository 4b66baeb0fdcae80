import { useState, type ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

type SettingRowProps = {
  icon: IconName;
  title: string;
  valueText: string | undefined;
  renderEditor: (closeEditor: () => void) => ReactNode;
};

export function SettingRow({ icon, title, valueText, renderEditor }: SettingRowProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <PressableRow
        icon={icon}
        title={title}
        accessibleValue={valueText}
        onPress={() => setIsEditing(true)}
      >
        <Row gap="xs">
          <Text variant="small" color="muted">
            {valueText}
          </Text>
          <Icon name="chevron-forward" color="muted" size="sm" />
        </Row>
      </PressableRow>
      {isEditing && renderEditor(() => setIsEditing(false))}
    </>
  );
}
