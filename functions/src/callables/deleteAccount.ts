import { deleteUserAndDocuments } from './account';
import { defineSignedInCallable } from './defineCallable';

/** Accepts the token of a deleted user, so that a retry after a lost response succeeds. */
export const deleteAccount = defineSignedInCallable({ memory: '256MiB' }, async (uid) => {
  await deleteUserAndDocuments(uid);
  return {};
});
