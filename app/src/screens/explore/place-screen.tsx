import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/me';
import { useApiQuery } from '../../api/queries';
import { DirectionsButton, PinMap } from '../../features/maps/pin-map';
import { Picture } from '../../features/media/picture';
import { CATEGORY_ICONS, PlaceDetails } from '../../features/places/place-parts';
import { buildFlagMenuItem } from '../../features/safety/flag-sheet';
import { useSaveToTripMenuItem } from '../../features/trips/trip-items';
import { Button } from '../../ui/button';
import { MenuButton, type MenuItem } from '../../ui/dialogs';
import { Card } from '../../ui/layout';
import { QueryView, ScrollBody } from '../../ui/query-views';
import { Footer, goBack, Screen } from '../../ui/screen';
import { Notice } from '../../ui/tag';
import { useRouteId } from '../route-id';

export function PlaceScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useApiQuery('/places/{id}', { path: { id } });
  const saveToTrip = useSaveToTripMenuItem({ type: 'place', itemId: id });
  const title = query.data?.name ?? t('common.tabs.explore');
  const menuItems: (MenuItem | false)[] = [
    useMe().role === 'moderator' && {
      label: t('moderation.edit'),
      icon: 'shield',
      onPress: () => router.push(`/places/${id}/edit`),
    },
    buildFlagMenuItem({ targetType: 'place', targetId: id, onFlagged: goBack }),
  ];
  return (
    <Screen title={title} actions={query.data && <MenuButton title={title} items={menuItems} />}>
      <QueryView query={query}>
        {(place) => (
          <>
            <ScrollBody query={query}>
              {place.status === 'pending' && (
                <Notice kind="warning" icon="clock" text={t('common.pendingHint')} />
              )}
              <Picture
                id={id}
                photoId={place.photoId}
                emblem={CATEGORY_ICONS[place.category]}
                style={styles.picture}
              />
              <Card>
                <PlaceDetails place={place} />
              </Card>
              <Card>
                <PinMap center={place} pin={place} />
                <DirectionsButton point={place} />
              </Card>
            </ScrollBody>
            <Footer>
              <Button grows {...saveToTrip} />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { height: 150 } });
