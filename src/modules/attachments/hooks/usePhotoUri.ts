import { useAccountQuery, useAppStore } from '../../../store/hooks';

interface PhotoUri {
  /** Null if the photo is not on the device. */
  uri: string | null;
  isLoading: boolean;
  reload: () => void;
}

/** Returns the photo's local URI, downloading the photo first if the device is online. */
export function usePhotoUri(attachmentId: string, objectId: string): PhotoUri {
  const isOnline = useAppStore((state) => state.isOnline);
  const { data, isFetching, refetch } = useAccountQuery(
    ['photoUri', attachmentId, isOnline],
    ({ attachments }) =>
      isOnline ? attachments.loadUri(attachmentId, objectId) : attachments.getLocalUri(attachmentId),
    // A photo never changes, and a refetch after each database change would restart its download.
    { staleTime: 'static' },
  );

  return { uri: data ?? null, isLoading: isFetching, reload: () => void refetch() };
}
