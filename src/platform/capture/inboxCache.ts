import type { InboxMessage } from '@/core/capture/inboxMessage';

/** The desktop inbox, shared by the windows and the service worker. Each item is stored as a form. */
export function openInboxCache(): Promise<Cache> {
  return caches.open('capture-inbox');
}

export async function storeInboxMessage(
  message: InboxMessage,
  files: readonly File[] = [],
): Promise<void> {
  const form = new FormData();
  form.set('message', JSON.stringify(message));
  for (const file of files) form.append('files', file);
  const cache = await openInboxCache();
  await cache.put(`/${crypto.randomUUID()}`, new Response(form));
}

export async function readForm(body: Request | Response): Promise<FormData> {
  // React Native's global types describe its own FormData, which has no getters.
  return (await body.formData()) as unknown as FormData;
}

export function getFormText(form: FormData, name: string): string {
  const value = form.get(name);
  // Form encoding turns every line break into CRLF.
  return typeof value === 'string' ? value.replaceAll('\r\n', '\n') : '';
}

export function listFormFiles(form: FormData): File[] {
  return form.getAll('files').filter((value) => value instanceof File);
}
