rules_version = '2';

// Every path that is not matched here is closed to all clients. The callables use the Admin SDK,
// which these rules do not restrict.
service cloud.firestore {
  match /databases/{database}/documents/users/{uid} {
    function isOwner() {
      return request.auth != null && request.auth.uid == uid;
    }

    function isPro() {
      let entitlement = get(/databases/$(database)/documents/users/$(uid)/entitlement/current).data;
      return entitlement.isPro == true && entitlement.expiresAt > request.time;
    }

    // A progress photo never expires. Any other upload expires within a day.
    function hasValidExpiry(photo) {
      return photo.isProgressPhoto
        ? photo.expiresAt == null
        : photo.expiresAt is timestamp && photo.expiresAt <= request.time + duration.value(1, 'd');
    }

    function isValidPhoto(photo) {
      return photo.keys().toSet() == ['bytes', 'isProgressPhoto', 'expiresAt'].toSet()
        && photo.bytes is bytes
        && photo.bytes.size() > 0
        && photo.bytes.size() <= 900 * 1024
        && photo.isProgressPhoto is bool
        && hasValidExpiry(photo);
    }

    match /entitlement/current {
      allow get: if isOwner();
    }

    match /usage/{quotaId} {
      allow read: if isOwner();
    }

    match /media/{mediaId} {
      allow read, delete: if isOwner();
      allow create: if isOwner() && isValidPhoto(request.resource.data) && isPro();
    }
  }
}
