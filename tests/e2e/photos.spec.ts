import { drawObject } from '../support/browser/drawingFlows';
import { expect, test } from '../support/browser/e2eTest';
import {
  getObjectSheet,
  getTextField,
  openObjectSheet,
  pickGalleryPhoto,
  saveForm,
  suspendInCamera,
  takePhoto,
} from '../support/browser/formFlows';
import { createRotatedJpeg, describeImage, UPRIGHT_IMAGE } from '../support/browser/orientedPhoto';
import { openProject, signInAndOpenProject } from '../support/browser/projectFlows';
import { openSyncTab, syncNow } from '../support/browser/syncFlows';
import { TEST_CENTER } from '../support/server/testLayers';

test.beforeEach(async ({ phone, project }) => {
  await signInAndOpenProject(phone, project.operator.email, project.name);
  await drawObject(phone, 'Hydrants', TEST_CENTER);
  await getTextField(phone, 'Code').fill('H-1');
});

test('geometry, values and photos are back after the app ends behind the camera', async ({ phone, project }) => {
  await getTextField(phone, 'Pressure').fill('4,5');
  await getTextField(phone, 'Notes').fill('Behind the hedge');
  await takePhoto(phone);
  await suspendInCamera(phone);

  await phone.launch();
  await expect(phone.getText('Your work is back')).toBeVisible();
  await saveForm(phone);
  await openProject(phone, project.name);
  await openObjectSheet(phone, TEST_CENTER);

  await expect(getObjectSheet(phone)).toContainText(/H-1.*4\.5.*Behind the hedge/);
  await expect(getObjectSheet(phone).getByTestId('photo-thumbnail')).toHaveCount(1);
});

test.describe('a JPEG with EXIF orientation 6', () => {
  test.beforeEach(async ({ phone, page }) => {
    await pickGalleryPhoto(phone, await createRotatedJpeg(page));
    await expect(page.getByTestId('photo-thumbnail')).toBeVisible();
  });

  test('is upright in its thumbnail', async ({ page }) => {
    const url = await page.getByTestId('photo-thumbnail').locator('img').getAttribute('src');

    expect(await describeImage(page, url)).toEqual(UPRIGHT_IMAGE);
  });

  test('is upright in the viewer', async ({ phone, page }) => {
    await phone.tapButton('Photo 1');
    const url = await page.getByTestId('photo-page').locator('img').getAttribute('src');

    expect(await describeImage(page, url)).toEqual(UPRIGHT_IMAGE);
  });

  test('is upright on the server without an orientation tag', async ({ phone, project, page, request }) => {
    await saveForm(phone);
    await openSyncTab(phone);
    await syncNow(phone);

    const [{ attachmentIds }] = await project.listObjects();
    const { token } = await (
      await request.post('/auth/google', { data: { idToken: project.operator.idToken } })
    ).json();
    const response = await request.get(`/attachments/${attachmentIds[0]}`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    const jpeg = await response.body();

    expect(jpeg.includes('Exif')).toBe(false);
    expect(await describeImage(page, `data:image/jpeg;base64,${jpeg.toString('base64')}`)).toEqual(UPRIGHT_IMAGE);
  });
});

test.describe('the photo viewer', () => {
  test.beforeEach(async ({ phone, page }) => {
    await takePhoto(phone);
    await takePhoto(phone);
    await phone.tapButton('Photo 1');
    await expect(page.getByTestId('photo-page').first()).toBeInViewport();
  });

  test('zooms on a double tap', async ({ page }) => {
    const { width, height } = page.viewportSize();

    await page.mouse.dblclick(width / 2, height / 2, { delay: 40 });

    await expect
      .poll(async () => (await page.getByTestId('photo-page').first().boundingBox()).width)
      .toBeGreaterThan(2 * width);
  });

  test('moves to the next photo on a drag', async ({ phone, page }) => {
    const { width, height } = page.viewportSize();

    await page.mouse.move(width - 20, height / 2);
    await page.mouse.down();
    await page.mouse.move(20, height / 2, { steps: 10 });
    await page.mouse.up();

    await expect(phone.getText('2 of 2')).toBeVisible();
  });
});

test('values and photos are back after a 401 signs the user out', async ({ phone, project, page }) => {
  await takePhoto(phone);
  const unauthenticated = { status: 401, json: { code: 'unauthenticated', reason: 'token has expired', params: {} } };
  await page.route('**/auth/refresh', (route) => route.fulfill(unauthenticated), { times: 1 });
  await phone.goOffline();
  await phone.goOnline();

  await phone.signIn(project.operator.email);

  await expect(getTextField(phone, 'Code')).toHaveValue('H-1');
  await expect(page.getByTestId('photo-thumbnail')).toBeVisible();
});
