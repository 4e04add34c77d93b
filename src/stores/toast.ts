import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { TOAST_DURATION_MS } from '@/constants/motion';
import { describeError } from '@/core/errors/userError';

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

type ToastHostInfo = { id: string; isModal: boolean };

type ToastState = { toast: Toast | null; hosts: ToastHostInfo[] };

export const useToastStore = create<ToastState>(() => ({ toast: null, hosts: [] }));

/** Each visible screen and modal has a host. The last modal's, or else screen's, shows the toast. */
export function getActiveHostId({ hosts }: ToastState): string | undefined {
  return (hosts.filter((host) => host.isModal).at(-1) ?? hosts.at(-1))?.id;
}

/** Returns the function that unregisters the host. */
export function registerToastHost(host: ToastHostInfo): () => void {
  useToastStore.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
  return () =>
    useToastStore.setState(({ hosts }) => ({ hosts: hosts.filter(({ id }) => id !== host.id) }));
}

/** An error stays until it is dismissed. Any other toast expires. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
  if (toast.isError) return;
  setTimeout(() => {
    if (useToastStore.getState().toast === toast) dismissToast();
  }, TOAST_DURATION_MS);
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), isError: true });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
