import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { LanguageProvider } from '@/i18n';

import { Button } from './Button';

function renderButton(props) {
  render(
    <LanguageProvider language="en">
      <Button label="Save" onPress={jest.fn()} {...props} />
    </LanguageProvider>,
  );
  return screen.getByRole('button');
}

test('a disabled button is dimmed', () => {
  expect(renderButton({ isDisabled: true })).toHaveStyle({ opacity: 0.45 });
});

test('a loading button keeps full opacity', () => {
  const button = renderButton({ isLoading: true });

  expect(StyleSheet.flatten(button.props.style)).not.toHaveProperty('opacity');
});

test('a loading button ignores presses', () => {
  const onPress = jest.fn();

  fireEvent.press(renderButton({ isLoading: true, onPress }));

  expect(onPress).not.toHaveBeenCalled();
});
