import { expect } from './fixtures';

/** Posts a share as the system does, to the manifest's `share_target`. */
export async function shareToApp(page, { files = [], ...texts }) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  const { share_target: target } = await (await page.request.get('/manifest.webmanifest')).json();
  const form = await page.evaluateHandle(
    ([{ action, method, enctype, params }, values]) => {
      const createElement = (tag, properties) =>
        Object.assign(document.createElement(tag), properties);
      const element = createElement('form', { action, method, enctype });
      for (const [name, value] of Object.entries(values)) {
        element.append(createElement('textarea', { name: params[name], value }));
      }
      element.append(
        createElement('input', { name: params.files[0].name, type: 'file', multiple: true }),
      );
      return document.body.appendChild(element);
    },
    [target, texts],
  );
  await page.locator('form input[type=file]').setInputFiles(files);
  await Promise.all([page.waitForEvent('load'), form.evaluate((element) => element.submit())]);
}
