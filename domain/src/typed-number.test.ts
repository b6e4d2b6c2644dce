import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDecimal, parsePriceCentavos } from './typed-number';

test.each([
  ['R$ 1.234,56', 123456],
  ['4.500', 450000],
  ['1,234.5', 123450],
  ['19,9', 1990],
  ['4 500', 450000],
  ['1.23.4', null],
  ['0,500', null],
  ['-5', null],
  ['', null],
])('the price %j is %j centavos', (text, expected) => {
  expect(parsePriceCentavos(text)).toBe(expected);
});

test.each([
  ['72,5', 72.5],
  [' 72.5 ', 72.5],
  ['-3,62', -3.62],
  ['1.234,5', null],
  ['', null],
])('the number %j is %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('a price formatted in either language parses back exactly', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), fc.constantFrom('pt-BR', 'en-GB'), (centavos, locale) => {
      expect(
        parsePriceCentavos(
          (centavos / 100).toLocaleString(locale, { style: 'currency', currency: 'BRL' }),
        ),
      ).toBe(centavos);
    }),
  );
});
