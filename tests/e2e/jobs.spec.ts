import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { assignToProfile } from '../../dev/data/scenario';
import { buildSingleJobScenario } from '../../dev/harness/jobFixtures';
import {
  findDocuments,
  putDocument,
  readDocument,
  updateDocument,
} from '../../dev/server/emulatorAdmin';
import { getMediaFilePath } from '../../dev/server/vendorServer';
import {
  doubleTap,
  getButton,
  getVisibleText,
  restartApp,
  setOffline,
  signInToScenario,
  waitUntilSynced,
} from './support';

function getJobRow(page: Page) {
  return getButton(page, /Helen Marsh.*Headingley/);
}

function getNotesField(page: Page) {
  return page.getByRole('textbox', { name: 'Notes' });
}

async function openCompleteJob(page: Page) {
  const { scenario, job } = buildSingleJobScenario();
  const profile = await signInToScenario(page, scenario);
  await getJobRow(page).click();
  await getButton(page, 'Complete').click();
  return { job, profile };
}

async function pickPngFromGallery(page: Page, width: number, height: number) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'From gallery').click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

/** Drags one finger for each path, all together, across the middle of the screen. */
async function dragFingers(page: Page, paths: { fromX: number; toX: number }[]) {
  const stepCount = 10;
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ fromX, toX }, id) => ({
        id,
        x: fromX + ((toX - fromX) * step) / stepCount,
        y: 400,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The image metadata of each file that `uid` uploaded for the job, oldest first. */
async function readUploadedFiles(jobId: string, uid: string) {
  const photos = await findDocuments(`jobs/${jobId}/photos`, { taken_by: uid, uploaded: true });
  return Promise.all(
    photos
      .sort((first, second) => first.taken_at.toMillis() - second.taken_at.toMillis())
      .map(photo => sharp(getMediaFilePath(photo.storage_key)).metadata()),
  );
}

test('a job declined with a reason shows Declined and reaches the dashboard within 10 s', async ({
  page,
}) => {
  const { scenario, job } = buildSingleJobScenario({ status: 'offered' });
  await signInToScenario(page, scenario);

  await getButton(page, 'Decline').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Van is off the road');
  await getButton(page, 'Decline job').click();

  await expect
    .poll(() => readDocument(`jobs/${job.id}`), { timeout: 10_000 })
    .toMatchObject({ status: 'declined', decline_reason: 'Van is off the road' });
  await expect(getJobRow(page)).toContainText('Declined');
});

test('a job completed offline with two photos survives a restart and is stored on reconnecting', async ({
  page,
}) => {
  const { job, profile } = await openCompleteJob(page);
  await setOffline(page, true);
  await getNotesField(page).fill('Replaced the relief valve 🔧');
  await getButton(page, 'Take photo').click();
  await pickPngFromGallery(page, 3200, 2400);
  await expect(getVisibleText(page, '2 of 10')).toBeVisible();
  await getButton(page, 'Submit').click();
  await expect(getJobRow(page)).toHaveAccessibleName(/Completed To send$/);

  await restartApp(page);
  await expect(getJobRow(page)).toHaveAccessibleName(/Completed To send$/);
  expect(await readDocument(`jobs/${job.id}`)).toMatchObject({ status: 'accepted' });

  await setOffline(page, false);
  await expect(getJobRow(page)).toHaveAccessibleName(/Completed$/);
  expect(await readDocument(`jobs/${job.id}`)).toMatchObject({
    status: 'completed',
    notes: 'Replaced the relief valve 🔧',
  });
  expect(await readUploadedFiles(job.id, profile.id)).toMatchObject([
    { format: 'jpeg', width: 1600, height: 1600 },
    { format: 'jpeg', width: 1600, height: 1200 },
  ]);
});

test('Submit without notes is blocked with a validation message', async ({ page }) => {
  const { job } = await openCompleteJob(page);

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('alert')).toHaveText('Add a note about the work before you submit.');
  expect(await readDocument(`jobs/${job.id}`)).toMatchObject({ status: 'accepted' });
});

test('a double tap on Submit does not open the tab under it', async ({ page }) => {
  await openCompleteJob(page);
  await getButton(page, 'All done').click();

  await doubleTap(getButton(page, 'Submit'), page.getByRole('tab', { name: 'Calendar' }));

  await waitUntilSynced(page);
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Today');
});

test('the rules accept emoji notes that the counter shows at exactly the limit', async ({
  page,
}) => {
  const { job } = await openCompleteJob(page);
  await getNotesField(page).fill('🔧'.repeat(1000));
  await expect(getVisibleText(page, '2000 / 2000')).toBeVisible();

  await getButton(page, 'Submit').click();

  await waitUntilSynced(page);
  expect(await readDocument(`jobs/${job.id}`)).toMatchObject({ notes: '🔧'.repeat(1000) });
});

test('a new offer appears live and can be accepted', async ({ page }) => {
  const { scenario, job } = buildSingleJobScenario({ status: 'offered' });
  const profile = await signInToScenario(page, { ...scenario, jobs: [] });
  await expect(getVisibleText(page, 'No jobs today.')).toBeVisible();

  await putDocument('jobs', assignToProfile(job, profile));
  await getButton(page, 'Accept').click();

  await expect.poll(() => readDocument(`jobs/${job.id}`)).toMatchObject({ status: 'accepted' });
});

test('a job reassigned during typing shows as withdrawn and keeps the notes', async ({ page }) => {
  const { job } = await openCompleteJob(page);
  await getNotesField(page).pressSequentially('Relief valve is weeping');

  await updateDocument(`jobs/${job.id}`, { assignee_id: 'another-worker' });

  await expect(page.getByRole('heading', { name: 'This job was withdrawn.' })).toBeVisible();
  await expect(getVisibleText(page, 'Relief valve is weeping')).toBeVisible();
});

test('the photo viewer pages on a swipe and zooms on a pinch', async ({ page }) => {
  await signInToScenario(page, buildSingleJobScenario().scenario);
  await getJobRow(page).click();
  await getButton(page, 'Office photo 1').click();
  await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();

  await dragFingers(page, [{ fromX: 340, toX: 40 }]);
  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();

  await dragFingers(page, [
    { fromX: 170, toX: 40 },
    { fromX: 220, toX: 350 },
  ]);
  const image = page.getByRole('img', { name: 'Photo 2 of 2' }).locator('img').last();
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(600);
});
