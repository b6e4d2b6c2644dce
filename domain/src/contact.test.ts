import { expect, test } from 'vitest';
import { phoneNumberSchema, websiteSchema } from './contact';

test.each([
  ['(85) 90000-0000', '+5585900000000'],
  ['55 85 90000-0000', '+5585900000000'],
  ['(55) 90000-0000', '+5555900000000'],
  ['0044 7700 900123', '+447700900123'],
  ['90000-0000', undefined],
])('the phone number %s becomes %s', (text, expected) => {
  expect(phoneNumberSchema.safeParse(text).data).toBe(expected);
});

test.each([
  ['example.com/escola', 'https://example.com/escola'],
  ['javascript:alert(1)', undefined],
])('the website %s becomes %s', (text, expected) => {
  expect(websiteSchema.safeParse(text).data).toBe(expected);
});
