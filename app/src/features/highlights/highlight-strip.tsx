import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Schema } from '../../api/client';
import { ChipRow } from '../../ui/chips';
import { MediaTile } from '../media/media-tile';

export const HIGHLIGHT_SIZE = 96;

export function describeHighlight({ kind }: Schema<'Highlight'>, index: number): string {
  return t(`profile.highlights.${kind}`, { position: index + 1 });
}

export function HighlightStrip({ highlights }: { highlights: Schema<'Highlight'>[] }): ReactNode {
  if (highlights.length === 0) return null;
  return (
    <ChipRow scrolls label={t('profile.highlights.title')}>
      {highlights.map((highlight, index) => (
        <MediaTile
          key={highlight.id}
          media={highlight}
          label={describeHighlight(highlight, index)}
          size={HIGHLIGHT_SIZE}
        />
      ))}
    </ChipRow>
  );
}
