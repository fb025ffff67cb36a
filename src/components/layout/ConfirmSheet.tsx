import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  closeLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  onDismissed?: () => void;
  /** Warnings. They come before `text`, so that they are visible at large text sizes too. */
  children?: ReactNode;
}

export function ConfirmSheet({
  text,
  confirmLabel,
  closeLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={closeLabel ?? t('common.cancel')}
            variant="plain"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {children}
      <AppText color="textSecondary">{text}</AppText>
    </Sheet>
  );
}
