import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFakeGuidedModel,
  SCRIPTED_QUESTIONS,
  SCRIPTED_STEPS,
} from '../fakes/fakeGuidedModel';
import { createTestServices } from '../fakes/testServices';
import { pressButton, renderApp } from './support/renderApp';

async function answerFirstQuestion(guidedModel) {
  const services = { ...(await createTestServices()), guidedModel };
  renderApp(services, { path: 'entry/new/edit?kind=journal' });
  fireEvent.press(await screen.findByRole('button', { name: 'Guide me', disabled: false }));
  await pressButton('Overwhelm');
  fireEvent.changeText(await screen.findByLabelText('Your answer'), 'The move');
}

test('Overwhelm ends with proposed steps', async () => {
  await answerFirstQuestion(createFakeGuidedModel());
  await pressButton('Finish');

  expect(await screen.findByLabelText('Step 1')).toHaveDisplayValue(SCRIPTED_STEPS[0]);
});

test('if the model proposes no steps, the user can write their own', async () => {
  const guidedModel = createFakeGuidedModel();
  await answerFirstQuestion(guidedModel);
  jest.spyOn(guidedModel, 'generateText').mockRejectedValue(new Error('guardrailViolation'));
  await pressButton('Finish');
  await screen.findByRole('button', { name: 'Try again' });
  await pressButton('Finish');

  expect(await screen.findByLabelText('Step 1')).toHaveDisplayValue('');
});

test('ending the guide leaves the question and its answer in the body', async () => {
  await answerFirstQuestion(createFakeGuidedModel());
  await pressButton('End guide');

  expect(screen.getByLabelText('Body')).toHaveTextContent(`> ${SCRIPTED_QUESTIONS[0]} The move`);
});
