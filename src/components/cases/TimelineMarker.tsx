import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { Icon } from '../ui/Icon';

export type MarkerKind = 'done' | 'problem' | 'elapsed' | 'next' | 'future';
export type ConnectorKind = 'past' | 'future' | 'none';

interface TimelineMarkerProps {
  kind: MarkerKind;
  /** The line down to the next event. */
  connector: ConnectorKind;
  isSmall: boolean;
}

export function TimelineMarker({ kind, connector, isSmall }: TimelineMarkerProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.column}>
      <View style={[styles.dot, styles[kind], isSmall && styles.smallDot]}>
        {kind === 'done' && <Icon icon={Check} color="onAccent" size={12} />}
        {kind === 'problem' && <Icon icon={X} color="surface" size={12} />}
      </View>
      {connector !== 'none' && (
        <View style={[styles.connector, connector === 'past' && styles.pastConnector]} />
      )}
    </View>
  );
}

const DOT_SIZE = 20;

const useStyles = createStylesHook((colors) => ({
  column: { width: DOT_SIZE, alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginVertical: 2,
    borderRadius: DOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  smallDot: { width: 10, height: 10, marginVertical: 7 },
  done: { backgroundColor: colors.accent },
  problem: { backgroundColor: colors.error },
  elapsed: { backgroundColor: colors.inputBorder },
  next: { borderWidth: 5, borderColor: colors.accent },
  future: { borderWidth: 2, borderColor: colors.inputBorder },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  pastConnector: { backgroundColor: colors.accent },
}));
