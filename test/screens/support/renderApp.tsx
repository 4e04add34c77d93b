import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { createApp } from '@/app/root/createApp';
import { dismissToast } from '@/stores/toast';
import { useViewerStore } from '@/stores/viewer';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1366, height: 1024, scale: 2, fontScale: 1 };

beforeEach(() => {
  jest.useFakeTimers();
  useViewerStore.setState(useViewerStore.getInitialState());
  dismissToast();
});

/** Renders the whole app on `services`, as if opened by the link `daystrand://<path>`. */
export function renderApp(services, { path = '', window = PHONE_WINDOW } = {}) {
  Dimensions.set({ window, screen: window });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`daystrand://${path}`);
  const App = createApp(async () => services);
  return render(<App />);
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
