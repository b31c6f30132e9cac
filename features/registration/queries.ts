import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  archiveApp,
  createApp,
  deleteAppIcon,
  replaceAppIcon,
  updateApp,
  UPLOAD_TIMEOUT_MS,
} from '@/shared/api';
import { useRefreshApps } from '@/shared/queries';
import { useServices, type FileStorage, type LocalImage } from '@/shared/services';

import type { AppTextValues, RegistrationValues } from './app-form';

/** The picked icon's file is no longer on the phone. */
export class MissingIconError extends Error {}

async function createIconPart(fileStorage: FileStorage, icon: LocalImage): Promise<Blob> {
  const part = await fileStorage.createUploadPart(icon);
  if (!part) throw new MissingIconError(`Icon file ${icon.uri} does not exist.`);
  return part;
}

/** A repeated request with the same `appId` returns the app that the first one created. */
export function useCreateApp(appId: string) {
  const { fileStorage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ icon, description, ...fields }: RegistrationValues) =>
      createApp(
        {
          ...fields,
          id: appId,
          description: description || undefined,
          icon: icon ? await createIconPart(fileStorage, icon) : undefined,
        },
        icon ? { timeout: UPLOAD_TIMEOUT_MS } : undefined,
      ),
    // A first app also changes the member (`isExternalOnly`) and what they can offer.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useUpdateApp(appId: string) {
  return useMutation({
    mutationFn: (values: AppTextValues) => updateApp(appId, values),
    onSuccess: useRefreshApps(),
  });
}

/** A null icon removes the current one. */
export function useChangeAppIcon(appId: string) {
  const { fileStorage } = useServices();
  return useMutation({
    mutationFn: async (icon: LocalImage | null) => {
      if (!icon) return deleteAppIcon(appId);
      const upload = { icon: await createIconPart(fileStorage, icon) };
      return replaceAppIcon(appId, upload, { timeout: UPLOAD_TIMEOUT_MS });
    },
    onSuccess: useRefreshApps(),
  });
}

export function useArchiveApp(appId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => archiveApp(appId),
    // Archiving also ends the app's proposals, assignments and invites.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
