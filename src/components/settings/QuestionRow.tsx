import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { minHeights } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** A row for a `RowCard`. Pressing the question shows or hides `children`. */
export function QuestionRow({ question, children }: { question: string; children: ReactNode }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <AppText weight="semibold" style={styles.text}>
          {question}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />
      </Touchable>
      {isExpanded && <View style={styles.answer}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    minHeight: minHeights.input,
    paddingVertical: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
  answer: { paddingBottom: 12 },
});
