import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { ApiError } from '@domain/contracts/common';

import { getUserDocument } from './account';

const PHOTO_REF_PATTERN = /^users\/([^/]+)\/media\/([A-Za-z0-9][\w-]{0,127})$/;

const photoRefFieldSchema = z.object({ photoRef: z.string() });

/** Returns null unless `photoRef` is the path of a media document of `uid`. */
function getOwnPhotoDocument(uid: string, photoRef: string): DocumentReference | null {
  const [, ownerUid, mediaId] = PHOTO_REF_PATTERN.exec(photoRef) ?? [];
  return ownerUid === uid && mediaId ? getUserDocument(uid).collection('media').doc(mediaId) : null;
}

/** Another user's photo is refused like a missing one, so the error does not reveal it. */
export async function readOwnPhoto(uid: string, photoRef: string): Promise<Buffer> {
  const photo = await getOwnPhotoDocument(uid, photoRef)?.get();
  const bytes: unknown = photo?.get('bytes');
  if (!Buffer.isBuffer(bytes)) {
    throw new ApiError('invalidInput', 'photoRef does not refer to a photo of the caller.');
  }
  return bytes;
}

/** Deletes the photo of `uid` that the unvalidated request names, unless it is a progress photo. */
export async function deleteTemporaryPhoto(uid: string, data: unknown): Promise<void> {
  const request = photoRefFieldSchema.safeParse(data);
  const photo = request.success ? getOwnPhotoDocument(uid, request.data.photoRef) : null;
  if (!photo) return;
  const [snapshot] = await photo.firestore.getAll(photo, { fieldMask: ['isProgressPhoto'] });
  if (snapshot?.exists && snapshot.get('isProgressPhoto') !== true) await photo.delete();
}
