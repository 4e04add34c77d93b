import { create } from 'zustand';

import { describeError } from '@/core/errors/userError';

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** Each open dialog has its own host, and only the last of `hostIds` shows the toast. */
export const useToastStore = create<{ toast: Toast | null; hostIds: string[] }>(() => ({
  toast: null,
  hostIds: [],
}));

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), isError: true });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
