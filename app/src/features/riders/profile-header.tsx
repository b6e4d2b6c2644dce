import type { ReactNode } from 'react';
import type { Schema } from '../../api/client';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Avatar } from './avatar';
import { describeRider, VerifiedBadge } from './rider-row';

export function ProfileHeader({
  rider,
}: {
  rider: Omit<Schema<'RiderProfile'>, 'highlights' | 'connection'>;
}): ReactNode {
  return (
    <>
      <Row gap={16}>
        <Avatar rider={rider} size={72} />
        <Column grows gap={4}>
          <Row gap={4}>
            <Text variant="title">{rider.name}</Text>
            <VerifiedBadge rider={rider} />
          </Row>
          <Text variant="detail">{describeRider(rider)}</Text>
        </Column>
      </Row>
      {rider.bio ? <Text>{rider.bio}</Text> : null}
    </>
  );
}
