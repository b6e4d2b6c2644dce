import { t } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import type { Schema } from '../../api/client';
import { joinDetails } from '../../i18n/format';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Avatar, openProfile } from './avatar';

export function VerifiedBadge({ rider }: { rider: Schema<'RiderSummary'> }): ReactNode {
  return (
    rider.verified && <Icon name="verified" size={16} tone="action" label={t('riders.verified')} />
  );
}

export function describeRider({
  sport,
  level,
  cityName,
}: Pick<Schema<'Rider'>, 'sport' | 'level' | 'cityName'>): string {
  return joinDetails(t(`common.sports.${sport}`), t(`common.levels.${level}`), cityName);
}

type RiderRowProps = Partial<ComponentProps<typeof ListRow>> & { rider: Schema<'RiderSummary'> };

/** A rider's avatar, name and badge. By default it opens their profile. */
export function RiderRow({ rider, ...props }: RiderRowProps): ReactNode {
  return (
    <ListRow
      title={rider.name}
      leading={<Avatar rider={rider} />}
      titleAccessory={<VerifiedBadge rider={rider} />}
      onPress={() => openProfile(rider.id)}
      {...props}
    />
  );
}
