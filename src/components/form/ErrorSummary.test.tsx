import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createI18n } from '../../locales/createI18n';
import { ErrorSummary } from './ErrorSummary';

const i18n = createI18n('en');
const errors = [{ message: 'Enter the rent' }];
const scrollTo = jest.fn();
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

function createSummary(props) {
  return (
    <I18nextProvider i18n={i18n}>
      <ErrorSummary scrollViewRef={{ current: { scrollTo } }} {...props} />
    </I18nextProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

test('each failed submit dismisses the keyboard and scrolls to the summary', () => {
  render(createSummary({ errors: [], submitCount: 0 }));

  screen.rerender(createSummary({ errors, submitCount: 1 }));
  screen.rerender(createSummary({ errors, submitCount: 2 }));

  expect(dismissKeyboard).toHaveBeenCalledTimes(2);
  expect(scrollTo).toHaveBeenCalledTimes(2);
});

test('an error that returns during typing keeps the keyboard and the scroll position', () => {
  render(createSummary({ errors: [], submitCount: 1 }));

  screen.rerender(createSummary({ errors, submitCount: 1 }));

  expect(screen.getByText('Enter the rent')).toBeOnTheScreen();
  expect(dismissKeyboard).not.toHaveBeenCalled();
  expect(scrollTo).not.toHaveBeenCalled();
});

test('an error without onPress is not announced as disabled', () => {
  render(createSummary({ errors, submitCount: 1 }));

  expect(screen.getByText('Enter the rent')).toBeEnabled();
});
