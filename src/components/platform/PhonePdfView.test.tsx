import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PhonePdfView } from './PhonePdfView';

jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');

function renderNativeView(props) {
  render(
    <PhonePdfView
      uri="file:///cache/Brief.pdf"
      variant="document"
      accessibilityLabel="Letter"
      onError={jest.fn()}
      {...props}
    />,
  );
  return screen.UNSAFE_getByType('PdfRendererView');
}

test('passes a decoded path on Android and the URL on iOS', () => {
  const { props } = renderNativeView({ uri: 'file:///cache/R%C3%A9duction%201.pdf' });

  expect(props.source).toBe(
    Platform.select({
      android: 'file:///cache/Réduction 1.pdf',
      ios: 'file:///cache/R%C3%A9duction%201.pdf',
    }),
  );
});

test('a thumbnail shows one page and leaves touches to its parent', () => {
  const { props } = renderNativeView({ variant: 'thumbnail' });

  expect(props.singlePage).toBe(true);
  expect(screen.getByRole('img', { name: 'Letter' })).toHaveStyle({ pointerEvents: 'none' });
});

test('a document shows all pages and reports a native error', () => {
  const onError = jest.fn();
  const { props } = renderNativeView({ onError });

  props.onError();

  expect(props.singlePage).toBe(false);
  expect(onError).toHaveBeenCalled();
});
