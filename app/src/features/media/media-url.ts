import { useDevice } from '../../api/services';

export type MediaVariant = 'full' | 'thumbnail';

export function useMediaUrl(): (mediaId: string, variant: MediaVariant) => string {
  const { apiUrl } = useDevice();
  return (mediaId, variant) => `${apiUrl}/media/${mediaId}?variant=${variant}`;
}
