import { SPOT_PAGE_LIMITS } from '@kitesurf/domain/spot-page';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { AvatarLink } from '../../features/riders/avatar';
import { buildFlagMenuItem } from '../../features/safety/flag-sheet';
import { SessionRow } from '../../features/sessions/session-row';
import { CorrectionForm } from '../../features/spots/correction-form';
import { FollowButtons } from '../../features/spots/follow';
import { useSaveToTripMenuItem } from '../../features/trips/trip-items';
import { Button } from '../../ui/button';
import { MenuButton } from '../../ui/dialogs';
import { Panel, Row } from '../../ui/layout';
import { goBack } from '../../ui/screen';
import { openSheet } from '../../ui/sheet';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

interface SectionProps {
  page: Schema<'SpotPage'>;
}

export function SpotActions({ page: { spot, follow } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const isModerator = useMe().role === 'moderator';
  const saveToTrip = useSaveToTripMenuItem({ type: 'spot', itemId: spot.id });
  return (
    <>
      <FollowButtons spotId={spot.id} follow={follow} />
      <MenuButton
        variant="card"
        title={spot.name}
        items={[
          saveToTrip,
          {
            label: t('spots.suggestCorrection'),
            icon: 'edit',
            onPress: () =>
              openSheet({
                title: t('spots.suggestCorrection'),
                content: <CorrectionForm spotId={spot.id} />,
              }),
          },
          isModerator && {
            label: t('moderation.edit'),
            icon: 'shield',
            onPress: () => router.push(`/spots/${spot.id}/edit`),
          },
          buildFlagMenuItem({ targetType: 'spot', targetId: spot.id, onFlagged: goBack }),
        ]}
      />
    </>
  );
}

export function RidersHerePanel({
  page: { checkInCount, checkedInRiders },
}: SectionProps): ReactNode {
  const { t } = useTranslation();
  if (checkInCount === 0) return null;
  return (
    <Panel
      title={t('checkIn.hereNow')}
      accessory={<Tag icon="riders" text={t('checkIn.hereCount', { riders: checkInCount })} />}
    >
      <Row wraps gap={0}>
        {checkedInRiders.map((rider) => (
          <AvatarLink key={rider.id} rider={rider} />
        ))}
      </Row>
    </Panel>
  );
}

export function UpcomingSessionsPanel({ page: { spot, sessions } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel title={t('sessions.upcoming')}>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {sessions.length === 0 && <Text tone="muted">{t('sessions.noneAtSpot')}</Text>}
      {sessions.length === SPOT_PAGE_LIMITS.sessions && (
        <Button
          variant="link"
          label={t('common.seeAll')}
          onPress={() => router.push(`/spots/${spot.id}/sessions`)}
        />
      )}
    </Panel>
  );
}
