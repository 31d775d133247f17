import path from 'node:path';

import { recordAudioStarts } from '../support/audio';
import { CP932_FILE, previewImport, test } from '../support/console';
import { clickButton } from '../support/quiz';
import { expect } from '../support/test';

const RECORDING = path.join(__dirname, '../../server/content/audio/01-1-01.mp3');

test('a learner solves a question that an editor imported, voiced and scheduled', async ({
  editor,
  page,
  signIn,
}) => {
  await previewImport(editor, CP932_FILE);
  await clickButton(editor, 'Apply these changes');
  await expect(editor.getByText('Imported: 1 added, 0 changed.')).toBeVisible();

  await editor.getByRole('link', { name: 'Questions', exact: true }).click();
  await editor.getByLabel('Keyword').fill('winter-01');
  await clickButton(editor, 'Search');
  await editor.getByRole('link', { name: 'My sister usually walks to school.' }).click();
  await editor.getByLabel('Audio file').setInputFiles(RECORDING);
  await clickButton(editor, 'Upload');
  await expect(editor.getByText('The audio was saved.')).toBeVisible();
  const audioPath = await editor.getByLabel('Current audio').getAttribute('src');

  await editor.getByRole('link', { name: 'Schedule', exact: true }).click();
  await editor.getByRole('link', { name: /\bToday\b/ }).click();
  editor.once('dialog', (dialog) => dialog.accept());
  await editor.getByRole('listitem').filter({ hasText: 'winter-01' }).getByRole('button').click();
  await expect(editor.getByText(/^The question for .* is set\.$/)).toBeVisible();

  const audioStarts = await recordAudioStarts(page);
  await signIn();
  await clickButton(page, 'Solve it');
  await clickButton(page, 'walks');

  await expect(page.getByRole('heading', { name: 'Correct' })).toBeVisible();
  await expect(page.getByText('Source: 冬期講習 第①回')).toBeVisible();
  await expect.poll(() => audioStarts.map((start) => start.path)).toEqual([audioPath]);
});
