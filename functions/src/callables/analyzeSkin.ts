import { defineCallable } from './defineCallable';
import { QUOTAS, runWithQuota } from './quota';
import { deleteTemporaryPhoto, readOwnPhoto } from './uploadedPhotos';

export const analyzeSkin = defineCallable('analyzeSkin', {
  resources: { memory: '1GiB', cpu: 1, concurrency: 1 },
  requiresPro: true,
  async handle({ photoRef, profile, routines }, caller) {
    const { result } = await runWithQuota(
      caller,
      QUOTAS.skinScans,
      async () => {
        const image = await readOwnPhoto(caller.uid, photoRef);
        const { analyzeSkinPhoto } = await import('../skin/analyzeSkinPhoto');
        return analyzeSkinPhoto(image, { profile, routines });
      },
      { isCounted: ({ status }) => status === 'done' },
    );
    return result;
  },
  cleanUp: deleteTemporaryPhoto,
});
