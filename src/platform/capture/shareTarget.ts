import { getFormText, listFormFiles, readForm, storeInboxMessage } from './inboxCache';

/** Runs in the service worker, for the `share_target` of the web app manifest. */
export async function handleShareTarget({ request }: { request: Request }): Promise<Response> {
  const form = await readForm(request);
  // A share without files can still carry one empty, nameless file.
  const files = listFormFiles(form).filter(({ name }) => name !== '');
  await storeInboxMessage(
    {
      source: 'share',
      receivedAt: Date.now(),
      title: getFormText(form, 'title'),
      texts: [getFormText(form, 'text'), getFormText(form, 'url')],
      files: files.map(({ name, type }) => ({ name, mimeType: type })),
    },
    files,
  );
  return Response.redirect('/', 303);
}
