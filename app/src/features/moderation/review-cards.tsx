import type { ReviewTarget } from '@kitesurf/domain/moderation';
import { SPORTS } from '@kitesurf/domain/rider';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/tag';
import { Text } from '../../ui/text';
import { PinMap } from '../maps/pin-map';
import { MediaTile } from '../media/media-tile';
import { PlaceDetails } from '../places/place-parts';
import { Avatar } from '../riders/avatar';
import { describeIdealConditions, SpotFacts } from '../spots/spot-facts';
import { QueueCard } from './content-cards';
import { askForReason } from './reason-sheet';

const PORTRAIT_SIZE = 120;

function ReviewButtons({
  targetType,
  targetId,
  children,
}: ReviewTarget & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const approve = useWrite((api) =>
    api.POST('/moderation/reviews', { body: { targetType, targetId, action: 'approve' } }),
  );
  function reject(): void {
    askForReason({
      label: t('moderation.actions.reject'),
      submit: (api, reason) =>
        api.POST('/moderation/reviews', {
          body: { targetType, targetId, action: 'reject', reason },
        }),
    });
  }
  return (
    <Row wraps>
      {children}
      <Button grows variant="danger" label={t('moderation.actions.reject')} onPress={reject} />
      <Button
        grows
        label={t('moderation.actions.approve')}
        isBusy={approve.isPending}
        onPress={approve.mutate}
      />
    </Row>
  );
}

export function SubmissionCard({ submission }: { submission: Schema<'Submission'> }): ReactNode {
  const { t } = useTranslation();
  const { spot, place, correctionText } = submission;
  const subject = spot ?? place;
  if (!subject) return null;
  const { id, name, photoId } = subject;

  function openEditor(): void {
    router.push(spot ? `/spots/${id}/edit` : `/places/${id}/edit`);
  }

  return (
    <QueueCard {...submission}>
      <Text variant="title">{name}</Text>
      {correctionText ? <Notice kind="action" icon="edit" text={correctionText} /> : null}
      <PinMap key={`${subject.lat},${subject.lng}`} center={subject} pin={subject} />
      {photoId ? (
        <Row>
          <MediaTile
            isPrivate
            media={{ id: photoId, kind: 'photo' }}
            size={PORTRAIT_SIZE}
            label={t('media.open')}
          />
        </Row>
      ) : null}
      {spot &&
        SPORTS.map((sport) => (
          <Text key={sport} variant="detail">
            {describeIdealConditions(spot, sport)}
          </Text>
        ))}
      {spot && <SpotFacts spot={spot} />}
      {place && <PlaceDetails place={place} />}
      <ReviewButtons {...submission}>
        <Button grows variant="secondary" label={t('common.edit')} onPress={openEditor} />
      </ReviewButtons>
    </QueueCard>
  );
}

export function VerificationCard({
  request: { id, rider, selfieId, createdAt },
}: {
  request: Schema<'PendingVerification'>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <QueueCard targetType="verification" author={rider} createdAt={createdAt}>
      <Row>
        <Column grows gap={4} align="center">
          <Avatar rider={rider} size={PORTRAIT_SIZE} />
          <Text variant="detail">{t('profile.avatar')}</Text>
        </Column>
        <Column grows gap={4} align="center">
          {selfieId ? (
            <MediaTile
              isPrivate
              media={{ id: selfieId, kind: 'photo' }}
              size={PORTRAIT_SIZE}
              label={t('verification.selfie')}
            />
          ) : null}
          <Text variant="detail">
            {t(selfieId ? 'verification.selfie' : 'verification.selfieErased')}
          </Text>
        </Column>
      </Row>
      <ReviewButtons targetType="verification" targetId={id} />
    </QueueCard>
  );
}
