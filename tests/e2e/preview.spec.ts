import { expect, test } from '../support/browser/e2eTest';

test.describe('the preview in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

  test('signs in through the test account chooser', async ({ phone, page }) => {
    const app = page.frameLocator('iframe');
    await app.getByRole('button', { name: phone.t('auth.continueWithGoogle') }).click();
    const request = page.waitForRequest('**/auth/google');

    await app.getByRole('button', { name: 'Team lead' }).click();

    expect((await request).postDataJSON()).toEqual({ idToken: 'dev:marco.bianchi@valserena.example' });
  });

  test('keeps airplane mode after a restart', async ({ phone, page }) => {
    await page.getByRole('switch', { name: 'Airplane mode' }).check();

    await phone.launch();

    await expect(page.frameLocator('iframe').getByText(phone.t('auth.offline'))).toBeVisible();
  });
});
