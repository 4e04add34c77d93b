/// <reference types="dom-chromium-ai" />
import type { GuidedModel } from '@/core/guided/guidedModel';

const LANGUAGE_OPTIONS: LanguageModelCreateCoreOptions = {
  expectedInputs: [{ type: 'text', languages: ['en'] }],
  expectedOutputs: [{ type: 'text', languages: ['en'] }],
};

/** The browser's built-in `LanguageModel`. */
export const guidedModel: GuidedModel = {
  async getAvailability() {
    if (typeof LanguageModel === 'undefined') return 'unavailable';
    const availability = await LanguageModel.availability(LANGUAGE_OPTIONS);
    return availability === 'downloading' ? 'downloadable' : availability;
  },

  async downloadModel(onProgress, signal) {
    const session = await LanguageModel.create({
      ...LANGUAGE_OPTIONS,
      signal,
      monitor: (monitor) =>
        monitor.addEventListener('downloadprogress', (event) => onProgress(event.loaded)),
    });
    session.destroy();
  },

  async generateText({ instructions, input }, signal) {
    // The browser can evict its model, and `create` would then download it without consent.
    const availability = await LanguageModel.availability(LANGUAGE_OPTIONS);
    if (availability !== 'available') throw new Error(`LanguageModel is ${availability}.`);

    const session = await LanguageModel.create({
      ...LANGUAGE_OPTIONS,
      signal,
      initialPrompts: [{ role: 'system', content: instructions }],
    });
    try {
      return await session.prompt(input, { signal });
    } finally {
      session.destroy();
    }
  },
};
