import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { useDevice } from '../../api/services';
import { Button, IconButton } from '../../ui/button';
import { MenuButton } from '../../ui/dialogs';
import { openExternalUrl } from '../../ui/external-url';
import { goBack } from '../../ui/screen';
import { closeSheet } from '../../ui/sheet';
import { showErrorToast, showToast } from '../../ui/toast';
import { RiderPicker, type PickedRider } from '../riders/rider-picker';
import { buildFlagMenuItem } from '../safety/flag-sheet';
import { useOpenSpot } from '../spots/open-spot';
import { useConfirmCancellation } from './actions';

export function InviteForm({ session }: { session: Schema<'Session'> }): ReactNode {
  const { t } = useTranslation();
  const [invitees, setInvitees] = useState<PickedRider[]>([]);
  const invite = useWrite(
    (api) =>
      api.POST('/sessions/{id}/invites', {
        params: { path: { id: session.id } },
        body: { inviteeIds: invitees.map(({ id }) => id) },
      }),
    {
      onDone() {
        closeSheet();
        showToast(t('sessions.invitesSent'));
      },
    },
  );
  return (
    <>
      <RiderPicker
        selected={invitees}
        excludedIds={session.attendees.map(({ rider }) => rider.id)}
        onChange={setInvitees}
      />
      <Button
        label={t('sessions.sendInvites')}
        isDisabled={invitees.length === 0}
        isBusy={invite.isPending}
        onPress={invite.mutate}
      />
    </>
  );
}

export function SessionMenu({ session }: { session: Schema<'Session'> }): ReactNode {
  const { t } = useTranslation();
  const { sharing, apiUrl } = useDevice();
  const openSpot = useOpenSpot();
  const { id, spot, host, wind } = session;
  const confirmCancellation = useConfirmCancellation(id);
  const isHost = useMe().id === host?.id;
  const isOpen = session.status === 'scheduled';
  function addToCalendar(): void {
    // The phone's browser hands a calendar file to the calendar app. The share sheet does not.
    const query = new URLSearchParams({
      name: spot.name,
      startsAt: session.startsAt,
      lat: String(spot.lat),
      lng: String(spot.lng),
    });
    openExternalUrl(`${apiUrl}/s/${id}/event.ics?${query.toString()}`);
  }
  return (
    <>
      <IconButton
        icon="share"
        label={t('sessions.share')}
        onPress={() => void sharing.shareLink(`${apiUrl}/s/${id}`).catch(showErrorToast)}
      />
      <MenuButton
        title={spot.name}
        items={[
          {
            label: t('sessions.viewSpot'),
            icon: 'pin',
            onPress: () => openSpot({ ...spot, wind }, new Date(session.startsAt)),
          },
          isOpen && {
            label: t('sessions.addToCalendar'),
            icon: 'calendarAdd',
            onPress: addToCalendar,
          },
          isOpen &&
            isHost && {
              label: t('sessions.edit'),
              icon: 'edit',
              onPress: () => router.push(`/sessions/${id}/edit`),
            },
          isOpen &&
            isHost && {
              label: t('sessions.cancel'),
              icon: 'close',
              isDestructive: true,
              onPress: confirmCancellation,
            },
          !isHost &&
            buildFlagMenuItem({
              targetType: 'session',
              targetId: id,
              author: host,
              onFlagged: goBack,
            }),
        ]}
      />
    </>
  );
}
