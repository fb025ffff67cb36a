import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../../theme/colors';

export function Logo({ size = 30 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 30 30" aria-hidden>
      <Rect width={30} height={30} rx={9} fill={lightColors.hero} />
      <Path
        d="M7 9h5.5v6H18v6h5"
        fill="none"
        stroke={lightColors.heroAmount}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
