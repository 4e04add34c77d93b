import type { ShortcutName } from '@/core/shortcuts/shortcuts';

type Registration = { name: ShortcutName; runHandler: () => void };

let registrations: Registration[] = [];

/** The newest handler of a shortcut takes precedence. Returns the function that removes it. */
export function registerShortcut(registration: Registration): () => void {
  registrations = [registration, ...registrations];
  return () => {
    registrations = registrations.filter((other) => other !== registration);
  };
}

/** Returns whether the shortcut has a handler. */
export function runShortcut(name: ShortcutName): boolean {
  const registration = registrations.find((candidate) => candidate.name === name);
  registration?.runHandler();
  return registration !== undefined;
}
