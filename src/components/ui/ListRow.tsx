import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { minHeights } from '../../theme/metrics';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** A control or badge at the end of the row, in place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** The press leaves the app. */
  isExternal?: boolean;
}

/** A row for a `RowCard`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  isExternal = false,
}: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText weight="semibold" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon icon={isExternal ? ExternalLink : ChevronRight} size={20} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      role={isExternal ? 'link' : 'button'}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: minHeights.touchTarget,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1 },
});
