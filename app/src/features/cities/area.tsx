import type { Point } from '@kitesurf/domain/geo';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import type { Origin } from '../../api/queries';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { useStoredValue } from '../../api/rider-scope';
import { useDevice } from '../../api/services';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { closeSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { CityRow, openCitySearch } from './city-search';
import { askForLocation, readRoundedPosition } from './position';

/** Where the rider is looking, shared by every tab. It starts as their own city. */
interface Area {
  city: Schema<'City'>;
  isNearMe: boolean;
  hasLocationPermission: boolean;
  origin: Origin;
  selectCity: (city: Schema<'City'>) => void;
  selectNearMe: () => Promise<void>;
}

export function getCityOrigin({ id }: Schema<'City'>): Origin {
  return { key: id, resolveQuery: () => Promise.resolve({ cityId: id }) };
}

export function useArea(): Area {
  const { t } = useTranslation();
  const device = useDevice();
  const me = useMe();
  // Keyed by the rider's own city, so that changing it also moves the area.
  const [choice, setChoice] = useStoredValue<Schema<'City'> | 'near-me'>(
    `area:${me.city.id}`,
    me.city,
  );
  const permission = useQuery({
    queryKey: ['location-permission'],
    queryFn: () => device.location.hasPermission(),
    staleTime: 0,
  });
  const city = choice === 'near-me' ? me.city : choice;
  const isNearMe = choice === 'near-me' && permission.data !== false;
  return {
    city,
    isNearMe,
    hasLocationPermission: permission.data === true,
    origin: isNearMe
      ? { key: 'near-me', resolveQuery: () => readRoundedPosition(device.location) }
      : getCityOrigin(city),
    selectCity: setChoice,
    async selectNearMe() {
      if (!(await askForLocation(device, t('cities.locationReason')))) return;
      await permission.refetch();
      setChoice('near-me');
      closeSheet();
    },
  };
}

/** Where a map of the area starts. It is null while the rider's position is being read. */
export function useAreaCenter(): Point | null {
  const { location } = useDevice();
  const { city, isNearMe } = useArea();
  const position = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['position'],
    queryFn: () => readRoundedPosition(location),
    enabled: isNearMe,
    refetchOnWindowFocus: false,
  });
  return isNearMe && !position.isError ? (position.data ?? null) : city;
}

function AreaShortcuts(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const area = useArea();
  return (
    <>
      <ListRow
        icon="locate"
        title={t(area.hasLocationPermission ? 'cities.nearMe' : 'cities.allowLocation')}
        onPress={() => void area.selectNearMe()}
      />
      <CityRow
        city={me.city}
        remark={t('cities.yourCity')}
        onPress={(city) => {
          closeSheet();
          area.selectCity(city);
        }}
      />
    </>
  );
}

/** A tab's title, which names the area and changes it. */
export function AreaSelector({ caption }: { caption: string }): ReactNode {
  const { t } = useTranslation();
  const area = useArea();
  return (
    <Touchable
      style={styles.selector}
      onPress={() => openCitySearch({ onSelect: area.selectCity, shortcuts: <AreaShortcuts /> })}
    >
      <Text variant="detail" numberOfLines={1}>
        {caption}
      </Text>
      <Row gap={4}>
        <Text variant="display" numberOfLines={1}>
          {area.isNearMe ? t('cities.you') : area.city.name}
        </Text>
        <Icon name="expand" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ selector: { flex: 1 } });
