import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Field } from '../../ui/input';
import { Row } from '../../ui/layout';
import { Picture } from './picture';
import { UploadButton } from './upload-button';

interface PhotoListInputProps {
  photoIds: string[];
  maxCount: number;
  onAdd: (photoId: string) => void;
  onRemove: (photoId: string) => void;
}

export function PhotoListInput({
  photoIds,
  maxCount,
  onAdd,
  onRemove,
}: PhotoListInputProps): ReactNode {
  const { t } = useTranslation();
  const remainingCount = maxCount - photoIds.length;
  return (
    <Field label={t('media.photos', { count: maxCount })}>
      <Row wraps>
        {photoIds.map((photoId) => (
          <View key={photoId}>
            <Picture id={photoId} photoId={photoId} size={104} />
            <View style={styles.removeButton}>
              <IconButton
                icon="close"
                variant="card"
                label={t('media.removePhoto')}
                onPress={() => onRemove(photoId)}
              />
            </View>
          </View>
        ))}
      </Row>
      {remainingCount > 0 && (
        <UploadButton
          label={t('media.addPhotos', { count: remainingCount })}
          source="photos"
          maxCount={remainingCount}
          onUploaded={onAdd}
        />
      )}
    </Field>
  );
}

export function PhotoInput({
  photoId,
  onChange,
}: {
  photoId: string | null;
  onChange: (photoId: string | null) => void;
}): ReactNode {
  return (
    <PhotoListInput
      photoIds={photoId ? [photoId] : []}
      maxCount={1}
      onAdd={onChange}
      onRemove={() => onChange(null)}
    />
  );
}

const styles = StyleSheet.create({ removeButton: { position: 'absolute', top: 2, right: 2 } });
