import type { Page } from '@kitesurf/domain/page';
import type { InfiniteData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { buildQueryKey } from '../../api/queries';
import { IconButton } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { useAskForNotifications } from '../notifications/sync';

type Follow = Schema<'SpotPage'>['follow'];

export function FollowButtons({ spotId, follow }: { spotId: string; follow: Follow }): ReactNode {
  const { t } = useTranslation();
  const askForNotifications = useAskForNotifications();
  const params = { path: { id: spotId } };
  const { mutate: setFollow } = useWrite(
    (api, body: Follow) =>
      body
        ? api.PUT('/spots/{id}/follow', { params, body })
        : api.DELETE('/spots/{id}/follow', { params }),
    {
      updateCache(queryClient, nextFollow) {
        queryClient.setQueryData<Schema<'SpotPage'>>(
          buildQueryKey('/spots/{id}', params),
          (page) => page && { ...page, follow: nextFollow },
        );
        const updateSpot = (spot: Schema<'FollowedSpot'>): Schema<'FollowedSpot'>[] => {
          if (spot.id !== spotId) return [spot];
          return nextFollow ? [{ ...spot, ...nextFollow }] : [];
        };
        queryClient.setQueriesData<InfiniteData<Page<Schema<'FollowedSpot'>>>>(
          { queryKey: ['/me/followed-spots'] },
          (list) =>
            list && {
              ...list,
              pages: list.pages.map((page) => ({ ...page, items: page.items.flatMap(updateSpot) })),
            },
        );
      },
      onSuccess(_, nextFollow) {
        if (!nextFollow) return;
        showToast(t(nextFollow.muted ? 'spots.mutedToast' : 'spots.followedToast'));
        if (!nextFollow.muted) askForNotifications();
      },
    },
  );
  return (
    <>
      {follow && (
        <IconButton
          variant="card"
          icon={follow.muted ? 'bellOff' : 'bell'}
          label={t(follow.muted ? 'spots.unmute' : 'spots.mute')}
          onPress={() => setFollow({ muted: !follow.muted })}
        />
      )}
      <IconButton
        variant="card"
        icon="star"
        isFilled={follow !== null}
        label={t(follow ? 'spots.unfollow' : 'spots.follow')}
        onPress={() => setFollow(follow ? null : { muted: false })}
      />
    </>
  );
}
