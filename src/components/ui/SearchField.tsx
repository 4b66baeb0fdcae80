import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TextInput } from '@/components/ui/TextInput';
import { createStylesHook } from '@/theme/createStylesHook';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/tokens';

type SearchFieldProps = {
  accessibleName: string;
  placeholder: string;
  value: string;
  onChange: (query: string) => void;
};

export function SearchField({
  accessibleName,
  placeholder,
  value,
  onChange,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={accessibleName}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          accessibleName="Clear search"
          icon="close-circle"
          variant="plain"
          tone="muted"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xxs,
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0 },
}));
