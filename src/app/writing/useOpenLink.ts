import { StackActions, useLinkTo, useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';

import { useServices } from '@/app/data/services';
import { isCaptureLink } from '@/core/capture/captureLink';
import { APP_LINK_PREFIX } from '@/core/entries/entryLink';
import { showToast } from '@/stores/toast';

/** Returns a function that opens a Daystrand link in the app, and any other outside it. */
export function useOpenLink() {
  const { device } = useServices();
  const navigation = useNavigation();
  const linkTo = useLinkTo();

  function openPath(path: string): void {
    const entryId = /^entry\/([\w-]+)$/.exec(path)?.[1];
    // Navigating would replace the entry that has the link, and Back would not return to it.
    if (entryId) navigation.dispatch(StackActions.push('Entry', { entryId }));
    else linkTo(`/${path}`);
  }

  async function openUrl(url: string): Promise<void> {
    const appPrefix = [APP_LINK_PREFIX, device.linkPrefix].find((prefix) => url.startsWith(prefix));
    if (appPrefix && !isCaptureLink(url)) openPath(url.slice(appPrefix.length));
    else await Linking.openURL(url);
  }

  return (url: string) => {
    openUrl(url).catch(() => showToast({ message: 'That link cannot be opened.', isError: true }));
  };
}
