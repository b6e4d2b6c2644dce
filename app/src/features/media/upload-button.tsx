import { mediaSchema } from '@kitesurf/domain/media';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { AppError, parseErrorResponse } from '../../api/app-error';
import { useServices, type Services } from '../../api/services';
import { Button } from '../../ui/button';
import { showErrorToast } from '../../ui/toast';
import { pickMedia, type PickedFile, type PickRequest } from './pick-media';

const UPLOAD_KEY = ['upload'];

async function uploadFile(
  { device, login }: Services,
  file: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<string> {
  onProgress(0);
  const fileUri = await device.media.compressFile(file.uri, file.kind);
  return login.authorize(async (headers) => {
    const response = await device.media
      .uploadFile({ fileUri, url: `${device.apiUrl}/media`, headers, onProgress })
      .catch(() => {
        throw new AppError('network');
      });
    if (response.status >= 400) throw parseErrorResponse(response.body);
    return mediaSchema.parse(JSON.parse(response.body)).id;
  });
}

/** Waits for uploads, so that a form is not saved without its photo. */
export function SaveButton(props: {
  label: string;
  isBusy: boolean;
  onPress: () => void;
}): ReactNode {
  return <Button grows {...props} isDisabled={useIsMutating({ mutationKey: UPLOAD_KEY }) > 0} />;
}

interface UploadButtonProps extends PickRequest {
  label: string;
  /** Called for each file in turn, so a later failure keeps the earlier ones. */
  onUploaded: (mediaId: string) => void;
}

export function UploadButton({ label, onUploaded, ...request }: UploadButtonProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationKey: UPLOAD_KEY,
    async mutationFn(files: PickedFile[]) {
      for (const file of files) onUploaded(await uploadFile(services, file, setProgress));
    },
    onError: showErrorToast,
  });
  return (
    <Button
      variant="secondary"
      icon="camera"
      label={
        upload.isPending ? t('media.uploading', { percent: Math.round(progress * 100) }) : label
      }
      isBusy={upload.isPending}
      onPress={() => void pickMedia(request).then(upload.mutate, showErrorToast)}
    />
  );
}
