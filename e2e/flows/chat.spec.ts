import { openNewThread, sendMessage, stallAnswersAfter } from '../support/guide';
import { expect, test } from '../support/test';
import { setUsage } from '../support/usage';

test('acceptance 8: an answer about forgiveness has a chip that opens Verse detail', async ({
  app,
}) => {
  await openNewThread(app);
  await sendMessage(app, 'What does the Quran say about forgiveness?');

  await app.tap('cited-verse');

  await expect(app.find('verse-detail-screen')).toContainText('39:53');
});

test('a follow-up scrolls to its question, and the thread survives a restart', async ({ app }) => {
  await app.launch({ url: '/chat' });
  await app.tap('suggested-question');
  await app.tap('tell-me-more');
  await expect(app.find('answer-done')).toHaveCount(2);
  await expect(app.find('question').last()).toBeInViewport();

  await app.relaunch('/chat');
  await app.tap('conversation-row');

  await expect(app.find('answer-done')).toHaveCount(2);
  await expect(app.find('question').last()).toBeInViewport();
});

test('a question about 107:4 is answered with 107:5', async ({ app }) => {
  await app.launch({ url: '/verse/107:4' });
  await app.tap('ask-about-verse');

  await app.tap('suggested-question');

  await expect(app.find('cited-verse')).toContainText(['107:4', '107:5']);
});

test('stop keeps the partial answer and its citation', async ({ app }) => {
  await stallAnswersAfter(app, 'Ease comes with hardship (94:5).');
  await openNewThread(app);
  await sendMessage(app, 'hope');
  await app.waitFor('answer-streaming');

  await app.tap('stop');

  await expect(app.find('answer-done')).toContainText('Ease comes with hardship');
  await expect(app.find('cited-verse')).toContainText(['94:5']);
});

test('a force-quit mid-stream leaves a question that can be retried', async ({ app }) => {
  await stallAnswersAfter(app, 'Ease comes');
  await openNewThread(app);
  await sendMessage(app, 'hope');
  await app.waitFor('answer-streaming');

  await app.relaunch('/chat');
  await app.tap('conversation-row');

  await expect(app.find('answer-failure').getByRole('button')).toHaveText('Try again');
  await expect(app.find('stop')).toBeHidden();
});

test('a crisis message is answered over quota', async ({ app }) => {
  await openNewThread(app);
  await setUsage(app, 10);

  await sendMessage(app, 'I don’t want to be alive anymore');

  await expect(app.find('answer-done')).toContainText('emergency services');
});

test('a question over quota is answered after a purchase', async ({ app }) => {
  await openNewThread(app);
  await setUsage(app, 10);
  await sendMessage(app, 'patience');

  await app.tap('subscribe');
  await app.tap('leave-paywall');

  await app.waitFor('answer-done');
});

test('an answer is reported with a screenshot', async ({ app, page }) => {
  await openNewThread(app);
  await sendMessage(app, 'patience');
  await app.tap('report');
  await app.tap('report-reason-inaccurate');
  await app.tap('report-screenshot');
  const response = page.waitForResponse(
    (item) => item.url().endsWith('/reports') && item.request().method() === 'POST',
  );

  await app.tap('send-report');

  expect((await response).status()).toBe(202);
  await expect(app.find('toast')).toContainText('Your report was sent');
});
