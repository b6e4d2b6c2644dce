import { sql } from 'kysely';
import { eb, isAnyOf, type Condition } from '../db/sql';
import type { Caller } from './viewer';
import { FLAG_EXEMPT_TYPES, isFlagged } from './visibility';

/** The content that currently displays the `media` row of the enclosing query. */
export const DISPLAYING_CONTENT = sql`
  select from content_items
  where content_items.id = media.content_id and content_items.type = media.content_type
    and media.id = any(content_items.media_ids)`;

/**
 * Image views send no token, so an unguessable address is enough while the content is shown to
 * riders in general. Selfies and hidden content need a `caller` who may see them.
 */
export function isMediaServed(caller: Caller | null): Condition {
  if (caller?.role === 'moderator' && caller.status === 'active') return sql.lit(true);
  const isDisplayed = isDisplayedTo(caller);
  // The data export of a suspended rider links to their media.
  return caller?.status === 'suspended'
    ? eb.or([eb('media.ownerId', '=', caller.riderId), isDisplayed])
    : isDisplayed;
}

function isDisplayedTo(caller: Caller | null): Condition {
  const type = eb.ref('contentItems.type');
  const isUnflagged = eb.or([
    isAnyOf(type, FLAG_EXEMPT_TYPES),
    eb.not(isFlagged(type, eb.ref('contentItems.id'), null, true)),
  ]);
  return sql`(
    exists (
      select from riders where riders.id = media.owner_id
        and (status = 'active' or (status = 'suspended' and media.content_type in ('spot', 'place')))
    )
    and case
      when media.content_type is null then true
      when media.content_type = 'verification' then media.owner_id = ${caller?.riderId ?? null}
      else exists (${DISPLAYING_CONTENT} and not content_items.hidden and ${isUnflagged})
    end
  )`;
}
