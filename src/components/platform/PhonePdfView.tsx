import { Platform, StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type { PdfViewProps } from './PlatformViews';

const A4_ASPECT_RATIO = 210 / 297;

export function PhonePdfView({ uri, variant, accessibilityLabel, onError }: PdfViewProps) {
  const isThumbnail = variant === 'thumbnail';
  // Android opens the source as a path without decoding it; iOS parses it as a URL.
  const source = Platform.OS === 'android' ? decodeURIComponent(uri) : uri;
  return (
    <View
      // On iOS the document itself is accessible, and a labelled parent would hide its text.
      accessible={isThumbnail || Platform.OS === 'android'}
      role="img"
      aria-label={accessibilityLabel}
      style={isThumbnail ? styles.thumbnail : styles.document}
    >
      <PdfRendererView
        source={source}
        singlePage={isThumbnail}
        onError={onError}
        style={styles.renderer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The native view fits the page into its bounds, so it has the page's shape and the parent clips it.
  thumbnail: { width: '100%', aspectRatio: A4_ASPECT_RATIO, pointerEvents: 'none' },
  document: { flex: 1, width: '100%' },
  renderer: { backgroundColor: 'transparent' },
});
