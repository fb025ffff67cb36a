import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../../theme/useColors';

export const Ink = memo(function Ink({ path }: { path: string }) {
  const colors = useColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.text}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
