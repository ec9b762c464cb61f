import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

const HIDDEN = { includeHiddenElements: true };

/** Jest computes no layout, so this reports one for the copy that is being exported. */
async function layOutExportedImage() {
  await waitFor(() => expect(screen.getAllByTestId('image-content', HIDDEN)).toHaveLength(2));
  const [content] = screen.getAllByTestId('image-content', HIDDEN);
  fireEvent(content, 'layout', { nativeEvent: { layout: { height: 300 } } });
}

test('text that is taller than estimated is scaled to its area', async () => {
  await renderApp({ url: '/share/94:5' });
  const content = await screen.findByTestId('image-content', HIDDEN);

  fireEvent(content, 'layout', { nativeEvent: { layout: { height: 510 } } });

  expect(content).toHaveStyle({ transform: [{ scale: 0.8 }] });
});

test('sharing works without the photo permission', async () => {
  const { fileSharing } = await renderApp({
    url: '/share/94:5',
    switches: { deniesPermissions: true },
  });

  fireEvent.press(await screen.findByTestId('share-image'));
  await layOutExportedImage();

  await waitFor(() =>
    expect(fileSharing.shareFile).toHaveBeenCalledWith('file:///manhal-94-5.png', 'image/png'),
  );
});

test('saving without the permission offers the system settings', async () => {
  await renderApp({ url: '/share/94:5', switches: { deniesPermissions: true } });

  fireEvent.press(await screen.findByTestId('save-image'));
  fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a failed capture is reported', async () => {
  const viewCapture = { captureView: () => Promise.reject(new Error('ENOSPC')) };
  await renderApp({ url: '/share/94:5', services: { viewCapture } });

  fireEvent.press(await screen.findByTestId('share-image'));
  await layOutExportedImage();

  expect(await screen.findByText(/The image could not be made/)).toBeOnTheScreen();
});
