import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries';
import { Picture } from '../../features/media/picture';
import { FollowButtons } from '../../features/spots/follow';
import { useOpenSpot } from '../../features/spots/open-spot';
import { joinDetails } from '../../i18n/format';
import { CardList } from '../../ui/card-list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

export function FollowedSpotsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery('/me/followed-spots', {});
  const openSpot = useOpenSpot();
  return (
    <Screen title={t('spots.followed')}>
      <CardList
        query={query}
        empty={{ icon: 'star', title: t('spots.noneFollowed'), hint: t('spots.noneFollowedHint') }}
      >
        {(spot) => (
          <ListRow
            title={spot.name}
            detail={joinDetails(
              t(spot.muted ? 'spots.alertsMuted' : 'spots.alertsOn'),
              spot.cityName,
            )}
            leading={<Picture id={spot.id} photoId={spot.photoId} size={48} />}
            actions={<FollowButtons spotId={spot.id} follow={spot} />}
            onPress={() => openSpot(spot)}
          />
        )}
      </CardList>
    </Screen>
  );
}
