import { i18n } from './i18n';
import { createProblemMessages } from './problem-messages';

const messages = createProblemMessages(i18n.getFixedT('en', 'problems'));

test('prefers the sentence of the field', () => {
  expect(messages.getFieldMessage('displayName', 'too_long')).toBe('Use 40 characters or fewer.');
});

test('falls back to the sentence of the field error code', () => {
  expect(messages.getFieldMessage('newField', 'required')).toBe('Fill in this field.');
});

test('never shows an unknown code', () => {
  expect(messages.getCodeMessage('new_code')).toBe('Something went wrong. Please try again.');
});
