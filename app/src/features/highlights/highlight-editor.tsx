import { MAX_HIGHLIGHT_COUNT } from '@kitesurf/domain/media';
import type { QueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { buildQueryKey } from '../../api/queries';
import { IconButton } from '../../ui/button';
import { askConfirmation } from '../../ui/dialogs';
import { Column, Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MediaPreview, MediaViewer } from '../media/media-tile';
import { UploadButton } from '../media/upload-button';
import { describeHighlight, HIGHLIGHT_SIZE } from './highlight-strip';

type Highlight = Schema<'Highlight'>;

function DraggableStrip({
  highlights,
  onOpen,
  onReorder,
}: {
  highlights: Highlight[];
  onOpen: (id: string) => void;
  onReorder: (highlights: Highlight[]) => void;
}): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
      <Sortable.Grid
        rows={1}
        rowHeight={HIGHLIGHT_SIZE}
        columnGap={8}
        activeItemScale={0.92}
        autoScrollDirection="horizontal"
        scrollableRef={scrollRef}
        data={highlights}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
        renderItem={({ item, index }) => (
          <Sortable.Touchable
            accessible
            role="button"
            aria-label={describeHighlight(item, index)}
            onTap={() => onOpen(item.id)}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={() => onOpen(item.id)}
          >
            <MediaPreview media={item} size={HIGHLIGHT_SIZE} />
          </Sortable.Touchable>
        )}
      />
    </Animated.ScrollView>
  );
}

/** Reorders by dragging, or by the buttons in the viewer, which screen readers can use. */
export function HighlightEditor({ highlights }: { highlights: Highlight[] }): ReactNode {
  const { t } = useTranslation();
  const profileKey = buildQueryKey('/riders/{id}', { path: { id: useMe().id } });
  const [openId, setOpenId] = useState<string | null>(null);

  function showHighlights(queryClient: QueryClient, nextHighlights: Highlight[]): void {
    queryClient.setQueryData<Schema<'RiderProfile'>>(
      profileKey,
      (profile) => profile && { ...profile, highlights: nextHighlights },
    );
  }
  const listOthers = (id: string): Highlight[] =>
    highlights.filter((highlight) => highlight.id !== id);
  const add = useWrite((api, mediaId: string) => api.POST('/me/highlights', { body: { mediaId } }));
  const reorder = useWrite(
    (api, ordered: Highlight[]) =>
      api.PUT('/me/highlights/order', { body: { ids: ordered.map(({ id }) => id) } }),
    { updateCache: showHighlights },
  );
  const remove = useWrite(
    (api, id: string) => api.DELETE('/me/highlights/{id}', { params: { path: { id } } }),
    { updateCache: (queryClient, id) => showHighlights(queryClient, listOthers(id)) },
  );

  const openIndex = highlights.findIndex(({ id }) => id === openId);
  const openHighlight = highlights[openIndex];
  function moveHighlight(highlight: Highlight, toIndex: number): void {
    const ordered = listOthers(highlight.id);
    ordered.splice(toIndex, 0, highlight);
    reorder.mutate(ordered);
  }

  function confirmRemoval({ id }: Highlight): void {
    setOpenId(null);
    // After a frame, because iOS presents a modal only once the previous one has gone.
    requestAnimationFrame(() =>
      askConfirmation({
        title: t('profile.highlights.title'),
        message: t('common.cannotUndo'),
        confirmLabel: t('common.remove'),
        onConfirm: () => remove.mutate(id),
      }),
    );
  }

  const remainingCount = MAX_HIGHLIGHT_COUNT - highlights.length;
  return (
    <Panel
      title={t('profile.highlights.title')}
      accessory={<Text variant="detail">{`${highlights.length}/${MAX_HIGHLIGHT_COUNT}`}</Text>}
    >
      {highlights.length > 0 && (
        <DraggableStrip highlights={highlights} onOpen={setOpenId} onReorder={reorder.mutate} />
      )}
      <Text variant="detail">
        {t(highlights.length > 1 ? 'profile.highlights.dragHint' : 'profile.highlights.hint')}
      </Text>
      {remainingCount > 0 && (
        <UploadButton
          label={t('profile.highlights.add')}
          source="photos-and-videos"
          maxCount={remainingCount}
          onUploaded={add.mutate}
        />
      )}
      {openHighlight && (
        <MediaViewer
          media={openHighlight}
          label={describeHighlight(openHighlight, openIndex)}
          onClose={() => setOpenId(null)}
          actions={
            <>
              <IconButton
                variant="danger"
                icon="delete"
                label={t('common.remove')}
                onPress={() => confirmRemoval(openHighlight)}
              />
              <Column grows />
              <IconButton
                variant="card"
                icon="moveStart"
                label={t('profile.highlights.moveEarlier')}
                isDisabled={openIndex === 0}
                onPress={() => moveHighlight(openHighlight, openIndex - 1)}
              />
              <IconButton
                variant="card"
                icon="moveEnd"
                label={t('profile.highlights.moveLater')}
                isDisabled={openIndex === highlights.length - 1}
                onPress={() => moveHighlight(openHighlight, openIndex + 1)}
              />
            </>
          }
        />
      )}
    </Panel>
  );
}
