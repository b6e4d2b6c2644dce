import type { Highlight as MediaItem } from '@kitesurf/domain/media';
import { useEventListener } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../api/services';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { FIXED_COLORS, PAGE_MARGIN, RADII } from '../../ui/theme';
import { showToast, ToastHost } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { useMediaUrl } from './media-url';
import { Photo, Picture } from './picture';

interface MediaProps {
  media: MediaItem;
  isPrivate?: boolean;
}

function Video({ media, isPrivate }: MediaProps): ReactNode {
  const { t } = useTranslation();
  const { login } = useServices();
  const player = useVideoPlayer({
    uri: useMediaUrl()(media.id, 'full'),
    headers: isPrivate ? { authorization: `Bearer ${login.accessToken}` } : undefined,
  });
  useEffect(() => player.play(), [player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') showToast(t('media.unplayable'));
  });
  return <VideoView player={player} contentFit="contain" style={styles.video} />;
}

interface MediaViewerProps extends MediaProps {
  label: string;
  actions?: ReactNode;
  onClose: () => void;
}

export function MediaViewer({
  media,
  isPrivate,
  label,
  actions,
  onClose,
}: MediaViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Column
        grows
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.actions}>
          {actions}
          <IconButton icon="close" variant="card" label={t('common.close')} onPress={onClose} />
        </Row>
        <Column grows>
          {media.kind === 'video' ? (
            <Video media={media} isPrivate={isPrivate} />
          ) : (
            <Photo
              mediaId={media.id}
              variant="full"
              fit="contain"
              label={label}
              isPrivate={isPrivate}
            />
          )}
        </Column>
      </Column>
      <StatusBar style="light" />
      <ToastHost />
    </Modal>
  );
}

export function MediaPreview({ media, isPrivate, size }: MediaProps & { size: number }): ReactNode {
  return (
    <View style={styles.preview}>
      <Picture
        id={media.id}
        photoId={null}
        size={size}
        emblem={media.kind === 'video' ? 'play' : 'camera'}
      />
      {media.kind === 'photo' && (
        <Photo
          mediaId={media.id}
          variant={size > 160 ? 'full' : 'thumbnail'}
          isPrivate={isPrivate}
        />
      )}
    </View>
  );
}

/** A preview that opens full screen. */
export function MediaTile({
  size,
  ...props
}: MediaProps & { label: string; size: number }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={props.label} onPress={() => setIsOpen(true)}>
        <MediaPreview {...props} size={size} />
      </Touchable>
      {isOpen && <MediaViewer {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADII.medium, overflow: 'hidden' },
  viewer: { backgroundColor: FIXED_COLORS.black },
  actions: { justifyContent: 'flex-end', padding: PAGE_MARGIN },
  video: { width: '100%', height: '100%' },
});
