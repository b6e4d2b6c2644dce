import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../api/services';
import { Icon } from '../../ui/icon';
import type { IconName } from '../../ui/icons';
import { Scene } from '../../ui/scene';
import { RADII, useColors } from '../../ui/theme';
import { useMediaUrl, type MediaVariant } from './media-url';

interface PhotoProps {
  mediaId: string;
  variant: MediaVariant;
  label?: string;
  fit?: 'cover' | 'contain';
  /** Sends the rider's token, which selfies and hidden content require. */
  isPrivate?: boolean;
}

/** Fills its parent. */
export function Photo({
  mediaId,
  variant,
  label = '',
  fit = 'cover',
  isPrivate,
}: PhotoProps): ReactNode {
  const { login } = useServices();
  const uri = useMediaUrl()(mediaId, variant);
  const accessToken = useStore(login.store, ({ tokens }) => isPrivate && tokens?.accessToken);
  const source = useMemo(
    () => ({ uri, headers: accessToken ? { authorization: `Bearer ${accessToken}` } : undefined }),
    [uri, accessToken],
  );
  return (
    <Image
      source={source}
      cachePolicy={isPrivate ? 'none' : 'memory-disk'}
      recyclingKey={mediaId}
      contentFit={fit}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface PictureProps {
  /** Varies the scene that is drawn when there is no photo. */
  id: string;
  photoId: string | null | undefined;
  /** Drawn on the scene instead of the kite. */
  emblem?: IconName;
  /** The side of a square thumbnail. Without it the picture is wide, and sized by `style`. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Picture({ id, photoId, emblem, size, style }: PictureProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      <Scene id={id} shape={size ? 'square' : 'wide'} hasKite={!emblem} />
      {emblem && (
        <View style={[styles.emblem, { backgroundColor: colors.card }]}>
          <Icon name={emblem} size={size ? 20 : 32} tone="action" />
        </View>
      )}
      {photoId ? <Photo mediaId={photoId} variant={size ? 'thumbnail' : 'full'} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.medium,
  },
  emblem: { padding: 8, borderRadius: RADII.pill },
});
