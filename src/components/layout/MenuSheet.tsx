import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import type { Tone } from '../../theme/colors';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

interface MenuSheetProps {
  isVisible: boolean;
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** Runs the chosen item after the sheet is gone, so that it can open a sheet or system dialog. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  const chosenItem = useRef<MenuItem | null>(null);

  function chooseItem(item: MenuItem) {
    chosenItem.current = item;
    sheetProps.onClose();
  }

  function runChosenItem() {
    chosenItem.current?.onPress();
    chosenItem.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismissed={runChosenItem}>
      <RowCard>
        {items.map((item) => (
          <ListRow key={item.title} {...item} onPress={() => chooseItem(item)} />
        ))}
      </RowCard>
    </Sheet>
  );
}
