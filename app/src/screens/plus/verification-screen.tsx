import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { MediaTile } from '../../features/media/media-tile';
import { UploadButton } from '../../features/media/upload-button';
import { PlusOnly } from '../../features/plus/upsell';
import { Button } from '../../ui/button';
import { QueryView, ScrollBody } from '../../ui/query-views';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

function VerificationStatus(): ReactNode {
  const { t } = useTranslation();
  const { avatarId } = useMe();
  const query = useApiQuery('/me/verification', {});
  const request = useWrite((api, selfieId: string) =>
    api.POST('/me/verification', { body: { selfieId } }),
  );
  return (
    <QueryView query={query}>
      {({ status, selfieId, rejectionReason }) => (
        <ScrollBody query={query}>
          <EmptyState
            icon="verified"
            title={t(`verification.statuses.${status}`)}
            hint={
              rejectionReason ??
              t(status === 'approved' ? 'verification.resetWarning' : 'verification.hint')
            }
          >
            {selfieId ? (
              <MediaTile
                isPrivate
                media={{ id: selfieId, kind: 'photo' }}
                size={140}
                label={t('verification.selfie')}
              />
            ) : null}
          </EmptyState>
          {status !== 'approved' && (
            <UploadButton
              source="selfie"
              label={t(status === 'none' ? 'verification.send' : 'verification.sendAnother')}
              onUploaded={request.mutate}
            />
          )}
          {status === 'none' && !avatarId && (
            <Button
              variant="link"
              label={t('verification.addAvatar')}
              onPress={() => router.push('/edit-profile')}
            />
          )}
        </ScrollBody>
      )}
    </QueryView>
  );
}

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('verification.title')}>
      <PlusOnly benefit="verification">
        <VerificationStatus />
      </PlusOnly>
    </Screen>
  );
}
