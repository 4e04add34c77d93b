import { getTextbox, pressButton, startEntry } from './actions';

/** Runs in the page. A response of `null` is a refusal. */
function defineLanguageModel({ availability, responses }) {
  window.modelInputs = [];
  window.downloadCount = 0;

  async function downloadModel(monitor) {
    window.downloadCount += 1;
    const target = new EventTarget();
    monitor(target);
    target.dispatchEvent(Object.assign(new Event('downloadprogress'), { loaded: 0.4 }));
    await new Promise((resolve) => (window.finishDownload = resolve));
    availability = 'available';
  }

  async function getResponse(input) {
    window.modelInputs.push(input);
    const response = responses.shift();
    if (response === null) throw new DOMException('Blocked', 'NotReadableError');
    return response;
  }

  window.LanguageModel = {
    availability: async () => availability,
    async create({ monitor }) {
      if (availability === 'downloadable') await downloadModel(monitor);
      return { prompt: getResponse, destroy: () => undefined };
    },
  };
}

/** Gives the page a `LanguageModel` that returns `responses` in order. */
export function installLanguageModel(page, responses, availability = 'available') {
  return page.addInitScript(defineLanguageModel, { availability, responses });
}

export function getGuide(page) {
  return page.getByRole('group', { name: 'Guide' });
}

export async function startGuidedEntry(page, flowLabel, body = 'They want an answer by Monday.') {
  await startEntry(page, 'Journal');
  await getTextbox(page, 'Body').fill(body);
  await getTextbox(page, 'Title').fill('The new role');
  await pressButton(page, 'Guide me');
  await pressButton(page, flowLabel);
}
