import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { minHeights } from '../../theme/metrics';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceListProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A card of radio buttons. */
export function ChoiceList<Value>({ label, choices, value, onChange }: ChoiceListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowCard>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice.label}
            role="radio"
            label={choice.label}
            description={choice.description}
            isChecked={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </RowCard>
    </View>
  );
}

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A radio button or checkbox as a row for a `RowCard`. */
export function ChoiceRow({ role, label, description, isChecked, onPress }: ChoiceRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View
        style={[
          styles.mark,
          styles[role],
          isChecked && styles.checkedMark,
          isTextLarge && styles.loweredMark,
        ]}
      >
        {isChecked && role === 'checkbox' && <Icon icon={Check} color="onAccent" size={16} />}
        {isChecked && role === 'radio' && <View style={styles.dot} />}
      </View>
      <View style={styles.texts}>
        <AppText weight={description ? 'medium' : 'regular'}>{label}</AppText>
        {description ? (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: minHeights.touchTarget, paddingVertical: 12, flexDirection: 'row', gap: 12 },
  mark: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  loweredMark: { marginTop: 10 },
  radio: { borderRadius: 12 },
  checkbox: { borderRadius: 6 },
  checkedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.onAccent },
  texts: { flex: 1 },
}));
