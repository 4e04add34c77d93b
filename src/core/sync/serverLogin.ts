import { UserError } from '@/core/errors/userError';

import { ROOT_DIRECTORY_NAME, type ServerLogin } from './syncTarget';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** Validates what the user typed. In the result, `url` is absolute and ends in a slash. */
export function parseServerLogin(input: ServerLogin): ServerLogin {
  const url = parseDirectoryUrl(input.url.trim());
  const userName = input.userName.trim();
  if (userName === '') throw new UserError('Enter the user name.', { field: 'userName' });
  if (input.password === '') throw new UserError('Enter the password.', { field: 'password' });
  return { url, userName, password: input.password };
}

function parseDirectoryUrl(text: string): string {
  const hasScheme = text.includes('://');
  const url = parseUrl(hasScheme ? text : `https://${text}`);
  const isLoopback = LOOPBACK_HOSTS.includes(url.hostname);
  if (isLoopback && !hasScheme) url.protocol = 'http:';

  if (url.protocol !== 'https:' && !(url.protocol === 'http:' && isLoopback)) {
    const message =
      'The address must start with https://, so that your password travels encrypted.';
    throw new UserError(message, { field: 'url' });
  }
  if (url.username !== '' || url.password !== '') {
    const message = 'Leave the user name and password out of the address, and enter them below.';
    throw new UserError(message, { field: 'url' });
  }

  const segments = url.pathname.split('/').filter(Boolean);
  if (segments.at(-1) === ROOT_DIRECTORY_NAME) segments.pop();
  return [url.origin, ...segments, ''].join('/');
}

function parseUrl(text: string): URL {
  try {
    return new URL(text);
  } catch (cause) {
    const message = 'Enter the folder’s address, such as https://example.com/dav/.';
    throw new UserError(message, { field: 'url', cause });
  }
}
