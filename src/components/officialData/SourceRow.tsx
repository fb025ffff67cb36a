import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface SourceRowProps {
  title: string;
  /** The publisher's credit, or what the source governs. */
  text: string;
  /** The edition that the app uses. */
  version?: string;
  onPress: () => void;
}

/** A row for a `RowCard` that opens a source outside the app. */
export function SourceRow({ title, text, version, onPress }: SourceRowProps) {
  return (
    <Touchable
      role="link"
      label={[title, text, version].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.titleRow}>
        <AppText weight="semibold" style={styles.title}>
          {title}
        </AppText>
        <Icon icon={ExternalLink} color="accent" size={20} />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {text}
      </AppText>
      {version ? (
        <AppText variant="secondary" weight="medium">
          {version}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  title: { flex: 1 },
});
