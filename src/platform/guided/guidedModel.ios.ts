import { MAX_RESPONSE_TOKEN_COUNT, type GuidedModel } from '@/core/guided/guidedModel';

// Without `topP` the library samples greedily, and a retry would repeat the same response.
const GENERATION_OPTIONS = { maxTokens: MAX_RESPONSE_TOKEN_COUNT, temperature: 0.8, topP: 0.9 };

async function loadAppleModel() {
  const { AppleFoundationModels } = await import('@react-native-ai/apple');
  return AppleFoundationModels;
}

/** Apple's on-device model. It cannot cancel `generateText`, so the caller discards a late result. */
export const guidedModel: GuidedModel = {
  async getAvailability() {
    const appleModel = await loadAppleModel();
    return appleModel.isAvailable() ? 'available' : 'unavailable';
  },

  async generateText({ instructions, input }) {
    const appleModel = await loadAppleModel();
    const parts = await appleModel.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: input },
      ],
      GENERATION_OPTIONS,
    );
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  },
};
