import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../api/client';
import { Text } from '../../ui/text';
import { FIXED_COLORS, pickById, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Photo } from '../media/picture';

const AVATAR_COLORS = [
  '#B04F1C',
  '#5B47B8',
  '#17793F',
  '#A12F68',
  '#1D62A8',
  '#08707F',
  '#7A5C00',
] as const;

export function openProfile(riderId: string): void {
  router.push(`/riders/${riderId}`);
}

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  rider,
  size = 40,
}: {
  rider: Schema<'RiderSummary'>;
  size?: number;
}): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: pickById(AVATAR_COLORS, rider.id) },
      ]}
    >
      <Text
        variant="strong"
        color={FIXED_COLORS.white}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(rider.name)}
      </Text>
      {rider.avatarId ? <Photo mediaId={rider.avatarId} variant="thumbnail" /> : null}
    </View>
  );
}

export function AvatarLink({ rider }: { rider: Schema<'RiderSummary'> }): ReactNode {
  return (
    <Touchable aria-label={rider.name} onPress={() => openProfile(rider.id)}>
      <Avatar rider={rider} size={36} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
