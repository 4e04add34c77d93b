import { AppleFoundationModels } from '@react-native-ai/apple';

import { guidedModel } from '@/platform/guided/guidedModel.ios';

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: jest.fn(), generateText: jest.fn() },
}));

test('without Apple Intelligence the model is unavailable', async () => {
  AppleFoundationModels.isAvailable.mockReturnValue(false);

  expect(await guidedModel.getAvailability()).toBe('unavailable');
});

test('the input is sent last, as the user message that the library requires', async () => {
  AppleFoundationModels.generateText.mockImplementation(async (messages) => [
    { type: 'text', text: messages.map(({ role, content }) => `${role}: ${content}`).join(', ') },
  ]);

  expect(await guidedModel.generateText({ instructions: 'Ask', input: 'Entry' })).toBe(
    'system: Ask, user: Entry',
  );
});
