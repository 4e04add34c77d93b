import { render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text, View } from 'react-native';

import { ModalLayer } from '@/components/common/ModalLayer';

jest.useFakeTimers();

function Layer({ name, children = null }) {
  return (
    <ModalLayer label={name} onRequestClose={jest.fn()}>
      <Text>{name}</Text>
      {children}
    </ModalLayer>
  );
}

test('a nested layer is a second native modal on Android only', async () => {
  render(
    <Layer name="Form">
      <Layer name="Confirmation" />
    </Layer>,
  );
  await screen.findByText('Confirmation');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

test('a layer that replaces another waits for its dismissal on iOS only', async () => {
  render(<Layer key="menu" name="Menu" />, { wrapper: View });
  await screen.findByText('Menu');
  screen.rerender(<Layer key="confirmation" name="Confirmation" />);

  expect(screen.queryAllByText('Confirmation')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  expect(await screen.findByText('Confirmation')).toBeVisible();
});
