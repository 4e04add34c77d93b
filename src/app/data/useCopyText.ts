import { showErrorToast, showToast } from '@/stores/toast';

import { useServices } from './services';

/** Returns a function that copies `text` and then shows `message`. */
export function useCopyText() {
  const { device } = useServices();
  return (text: string, message: string): void => {
    device.copyText(text).then(() => showToast({ message }), showErrorToast);
  };
}
