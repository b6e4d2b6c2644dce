import { t } from 'i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite, type Write } from '../../api/mutations';
import { buildQueryKey } from '../../api/queries';
import { askConfirmation } from '../../ui/dialogs';
import { useAskForNotifications } from '../notifications/sync';

/** Null leaves the session. */
export type Answer = 'going' | 'maybe' | 'declined' | null;

export function useAnswerSession(sessionId: string): Write<Answer> {
  const { id, name, avatarId, verified } = useMe();
  const askForNotifications = useAskForNotifications();
  const params = { path: { id: sessionId } };
  return useWrite<Answer>(
    (api, state) =>
      state
        ? api.PUT('/sessions/{id}/attendance', { params, body: { state } })
        : api.DELETE('/sessions/{id}/attendance', { params }),
    {
      updateCache(queryClient, state) {
        const ownRows = state
          ? [{ rider: { id, name, avatarId, verified }, state, isCheckedIn: false }]
          : [];
        queryClient.setQueryData<Schema<'Session'>>(
          buildQueryKey('/sessions/{id}', params),
          (session) =>
            session && {
              ...session,
              ownState: state,
              attendees: [...session.attendees.filter(({ rider }) => rider.id !== id), ...ownRows],
            },
        );
      },
      onSuccess(_, state) {
        if (state === 'going' || state === 'maybe') askForNotifications();
      },
    },
  );
}

export function useConfirmCancellation(sessionId: string): () => void {
  const { mutate } = useWrite((api) =>
    api.POST('/sessions/{id}/cancel', { params: { path: { id: sessionId } } }),
  );
  return () =>
    askConfirmation({
      title: t('sessions.cancel'),
      message: t('sessions.cancelWarning'),
      confirmLabel: t('sessions.cancel'),
      onConfirm: mutate,
    });
}
