import { createHmac } from 'node:crypto';
import type { Context } from '../../context';

/** For guessable values, such as emails and reset codes, that a plain hash would not conceal. */
export function computeKeyedHash({ settings }: Context, purpose: string, value: string): string {
  return createHmac('sha256', settings.jwtSecret).update(`${purpose}:${value}`).digest('base64url');
}
