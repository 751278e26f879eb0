rules_version = '2';

// A path or an operation without an `allow` is closed to every client. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isIntegerAtLeast(value, minimum) {
      return value is int && value >= minimum;
    }

    // Rules cannot iterate over a list, so the receiving client validates each record.
    function isRecordSet(data, otherKeys) {
      return hasExactKeys(data, ['sources', 'profiles', 'folders', 'bookmarks'].concat(otherKeys))
        && data.sources is list
        && data.profiles is list
        && data.folders is list
        && data.bookmarks is list;
    }

    function isChange(data) {
      return isRecordSet(data, ['sequence', 'schemaVersion', 'partCount'])
        && isIntegerAtLeast(data.sequence, 1)
        && isIntegerAtLeast(data.schemaVersion, 1)
        && isIntegerAtLeast(data.partCount, 0);
    }

    function isHead(data) {
      return hasExactKeys(data, ['sequence']) && isIntegerAtLeast(data.sequence, 1);
    }

    function isConfigDocument(data) {
      return hasExactKeys(data, ['schemaVersion', 'entries', 'prunedAt'])
        && isIntegerAtLeast(data.schemaVersion, 1)
        && data.entries is list
        && data.prunedAt is number;
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null
          && request.auth.uid == uid
          && request.auth.token.firebase.sign_in_provider != 'anonymous';
      }

      // An ID token stays valid for up to an hour after its account is deleted.
      function canWrite() {
        return isOwner() && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
      }

      // `tier` stays `pro` after the expiry until a function verifies the purchase again.
      function isPro() {
        let entitlement = /databases/$(database)/documents/users/$(uid)/entitlement/current;
        return exists(entitlement)
          && get(entitlement).data.tier == 'pro'
          && get(entitlement).data.expiresAt > request.time;
      }

      match /library/{changeId} {
        allow read: if isOwner();
        // `sequence` is not compared with the head: that would turn retryable contention into `permission-denied`.
        allow create: if canWrite() && isChange(request.resource.data);

        match /parts/{partIndex} {
          allow read: if isOwner();
          allow create: if canWrite() && partIndex.matches('0|[1-9][0-9]*') && isRecordSet(request.resource.data, []);
        }
      }

      match /heads/library {
        allow get: if isOwner();
        allow create: if canWrite() && isHead(request.resource.data);
        allow update: if canWrite()
          && isHead(request.resource.data)
          && request.resource.data.sequence > resource.data.sequence;
      }

      match /config/{name} {
        allow read: if isOwner();
        allow create, update: if canWrite()
          && isPro()
          && name.matches('settings|tabs|routing|emulations|extension-[0-9a-f]{32}')
          && isConfigDocument(request.resource.data);
      }

      match /entitlement/current {
        allow get: if isOwner();
      }
    }
  }
}
