import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { usePagedQuery } from '../../api/queries';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { openUpsell } from '../plus/upsell';
import { useAnswerSession, useConfirmCancellation } from './actions';

function LockedSessionCard({
  session: { id, isHost },
}: {
  session: Schema<'LockedSession'>;
}): ReactNode {
  const { t } = useTranslation();
  const answer = useAnswerSession(id);
  const confirmCancellation = useConfirmCancellation(id);
  return (
    <Card>
      <ListRow
        icon="lock"
        title={t('sessions.locked')}
        detail={t('sessions.lockedHint')}
        onPress={() => openUpsell('exclusive')}
      />
      <Button
        variant="secondary"
        label={t(isHost ? 'sessions.cancel' : 'sessions.leave')}
        onPress={isHost ? confirmCancellation : () => answer.mutate(null)}
      />
    </Card>
  );
}

export function LockedSessions(): ReactNode {
  const { plus, plusExpiresAt } = useMe();
  const hasLapsed = !plus && plusExpiresAt !== null;
  const { data: sessions } = usePagedQuery('/me/locked-sessions', {}, { enabled: hasLapsed });
  return (
    hasLapsed &&
    sessions?.map((session) => <LockedSessionCard key={session.id} session={session} />)
  );
}
