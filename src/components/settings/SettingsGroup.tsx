import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="secondary" weight="semibold" color="textSecondary">
        {title}
      </AppText>
      <RowCard>{children}</RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
});
