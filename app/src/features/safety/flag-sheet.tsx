import {
  FLAG_REASONS,
  flagFieldsSchema,
  type ContentTarget,
  type NewFlag,
} from '@kitesurf/domain/flag';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { ChoiceField, TextField } from '../../forms/fields';
import { requireChoice } from '../../forms/schemas';
import { useDraftForm } from '../../forms/use-draft-form';
import { Button, IconButton } from '../../ui/button';
import type { MenuItem } from '../../ui/dialogs';
import { SwitchRow } from '../../ui/input';
import { closeSheet, openSheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { useBlockRider } from './block';
import { dropCachedPages, pruneCachedLists } from './prune-cache';

const formSchema = flagFieldsSchema.extend({
  reason: requireChoice(flagFieldsSchema.shape.reason),
});

interface FlagRequest extends ContentTarget {
  /** The rider whom the sheet offers to block. */
  author?: Schema<'RiderSummary'> | null;
  onFlagged?: () => void;
}

function FlagForm({ targetType, targetId, author, onFlagged }: FlagRequest): ReactNode {
  const queryClient = useQueryClient();
  const form = useDraftForm(`flag:${targetId}`, formSchema, { reason: null, text: '' });
  const [blocksAuthor, setBlocksAuthor] = useState(false);
  const block = useBlockRider();
  const flag = useWrite((api, body: NewFlag) => api.POST('/flags', { body }), {
    updateCache: () => pruneCachedLists(queryClient, targetId),
    onDone() {
      closeSheet();
      onFlagged?.();
    },
    onSuccess() {
      form.forgetDraft();
      dropCachedPages(queryClient, targetId);
      showToast(t('safety.reported'));
      if (author && blocksAuthor) block.mutate(author);
    },
  });
  return (
    <>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('safety.reason')}
        options={FLAG_REASONS}
        getLabel={(reason) => t(`safety.reasons.${reason}`)}
      />
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('safety.details')}
        hint={t('safety.reportHint')}
      />
      {author && (
        <SwitchRow
          label={t('safety.alsoBlock', { name: author.name })}
          value={blocksAuthor}
          onChange={setBlocksAuthor}
        />
      )}
      <Button
        label={t('safety.sendReport')}
        isBusy={flag.isPending}
        onPress={form.submitWith((fields) => flag.mutate({ ...fields, targetType, targetId }))}
      />
    </>
  );
}

export function buildFlagMenuItem(request: FlagRequest): MenuItem {
  return {
    label: t('safety.report'),
    icon: 'flag',
    onPress: () => openSheet({ title: t('safety.report'), content: <FlagForm {...request} /> }),
  };
}

/** Renders nothing for the rider's own content. */
export function FlagButton({
  variant = 'quiet',
  ...request
}: FlagRequest & { variant?: 'quiet' | 'card' }): ReactNode {
  return (
    useMe().id !== request.author?.id && (
      <IconButton {...buildFlagMenuItem(request)} variant={variant} />
    )
  );
}
