import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { buildField } from '../../../dev/fixtures/forms';
import { pressButton } from '../../../dev/testing/presses';
import { renderForm } from '../../../dev/testing/renderForm';

it('gives a number field a keyboard with a minus sign', async () => {
  await renderForm([buildField('Cost', 'number')]);

  const expectedType = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });
  expect(screen.getByLabelText('Cost')).toHaveProp('keyboardType', expectedType);
});

it('answers with the preselected date only where the picker does not report it', async () => {
  const app = await renderForm([buildField('Day', 'date')]);

  await pressButton(/^Day: /);
  await pressButton('Submit');

  expect(app.listSubmitBodies()).toHaveLength(Platform.select({ ios: 1, android: 0 }));
});

it('announces a field error only where there are no live regions', async () => {
  const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  await renderForm([buildField('Boat')]);

  await pressButton('Submit');

  const expectedTexts = Platform.select({ ios: ['Answer this to send the form.'], android: [] });
  expect(announceText.mock.calls.map(([text]) => text)).toEqual(expectedTexts);
});
