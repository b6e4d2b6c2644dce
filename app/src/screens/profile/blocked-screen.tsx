import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../api/mutations';
import { usePagedQuery } from '../../api/queries';
import { Avatar } from '../../features/riders/avatar';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery('/blocks', {});
  const unblock = useWrite((api, id: string) =>
    api.DELETE('/blocks/{id}', { params: { path: { id } } }),
  );
  return (
    <Screen title={t('safety.blockedRiders')}>
      <CardList
        query={query}
        empty={{ icon: 'block', title: t('safety.noneBlocked'), hint: t('safety.noneBlockedHint') }}
      >
        {(rider) => (
          <Row gap={12}>
            <Avatar rider={rider} />
            <Text variant="strong" grows numberOfLines={2}>
              {rider.name}
            </Text>
            <Button
              variant="secondary"
              label={t('safety.unblock')}
              isBusy={unblock.isPending && unblock.variables === rider.id}
              onPress={() => unblock.mutate(rider.id)}
            />
          </Row>
        )}
      </CardList>
    </Screen>
  );
}
