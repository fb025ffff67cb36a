import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { AppText } from '../ui/AppText';

/** The numbered dot that ties a value in an example document to its explanation. */
export function NumberMarker({ number }: { number: number }) {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <AppText variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1}>
        {number}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  marker: {
    width: 22,
    height: 22,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
