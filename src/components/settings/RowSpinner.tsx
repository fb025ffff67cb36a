import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme/useColors';

export function RowSpinner() {
  return <ActivityIndicator aria-hidden color={useColors().accent} />;
}
