import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppMark } from '@/components/ui/AppMark';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SIZE } from '@/theme/tokens';

import appConfig from '../../../../app.json';

export function AboutSection(): ReactNode {
  const styles = useStyles();
  return (
    <Column>
      <SectionHeader title="About" />
      <Card gap="md">
        <Row gap="md">
          <View style={styles.logo}>
            <AppMark />
          </View>
          <Column isFlexible>
            <Text variant="bodyStrong">{appConfig.expo.name}</Text>
            <Text variant="small" color="muted">
              Version {appConfig.expo.version}
            </Text>
          </Column>
        </Row>
        <Text variant="small" color="muted">
          Everything you enter stays on this phone. Nothing is shared or collected, and the app
          never uses the internet. There is no cloud backup: removing the app removes your data, and
          a new phone starts empty.
        </Text>
      </Card>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  logo: {
    width: SIZE.iconTile,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.foreground.primary,
  },
}));
