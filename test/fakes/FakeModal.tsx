import { useEffect, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

export function FakeModal({ visible, onDismiss, children }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? <View testID="modal">{children}</View> : null;
}
