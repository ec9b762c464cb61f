import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

async function renderTemplates() {
  await renderApp({ url: '/share/94:5' });
  return screen.findAllByTestId(/^template-/);
}

function getPreviewColor(): unknown {
  const options = { includeHiddenElements: true };
  const [text] = within(screen.getByTestId('image-content', options)).getAllByText(/./, options);
  return StyleSheet.flatten(text.props.style).color;
}

test('six templates are offered', async () => {
  expect(await renderTemplates()).toHaveLength(6);
});

test('choosing a template changes the preview', async () => {
  await renderTemplates();
  fireEvent.press(screen.getByTestId('template-paper'));
  const paperColor = getPreviewColor();

  fireEvent.press(screen.getByTestId('template-night'));

  expect(getPreviewColor()).not.toBe(paperColor);
});
