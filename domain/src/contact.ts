import * as z from 'zod';
import { createTextSchema, describeRule } from './fields';

/** Converts to E.164. A number with no country code is Brazilian. Other text is left to fail validation. */
function normalizePhoneNumber(text: string): string {
  const compact = text.replace(/[\s().-]/g, '').replace(/^00/, '+');
  const [, nationalNumber] = /^(?:55|0)?([1-9]\d{9,10})$/.exec(compact) ?? [];
  return nationalNumber ? `+55${nationalNumber}` : compact;
}

export const phoneNumberSchema = z
  .string()
  .max(30)
  .overwrite(normalizePhoneNumber)
  .refine(
    (number) => /^\+[1-9]\d{7,14}$/.test(number),
    describeRule('phoneNumber', 'Must include the area code, and the country code outside Brazil'),
  );

const httpUrlSchema = z.httpUrl();

export const websiteSchema = createTextSchema(1, 200)
  .overwrite((address) => (/^[a-z]+:/i.test(address) ? address : `https://${address}`))
  .refine(
    (address) => httpUrlSchema.safeParse(address).success,
    describeRule('website', 'Must be an http or https URL'),
  );

export const CONTACT_CHANNELS = ['whatsapp', 'phone', 'website', 'email'] as const;
export type ContactChannel = (typeof CONTACT_CHANNELS)[number];

export function getContactUrl(channel: ContactChannel, address: string): string {
  switch (channel) {
    case 'whatsapp':
      return `https://wa.me/${address.replace('+', '')}`;
    case 'phone':
      return `tel:${address}`;
    case 'email':
      return `mailto:${address}`;
    case 'website':
      return address;
  }
}
