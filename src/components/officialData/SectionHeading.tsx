import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';

export function SectionHeading({ title, text }: { title: string; text?: string }) {
  return (
    <View style={styles.heading}>
      <AppText variant="section">{title}</AppText>
      {text ? (
        <AppText variant="secondary" color="textSecondary">
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 12, gap: 4 } });
