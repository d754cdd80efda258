rules_version = '2';

// Any path or operation that is not listed here is denied. PIN hashes, sign-in codes, rate limits,
// payee directories and the ledger have no block, so only the server can read them.
service cloud.firestore {
  match /databases/{database}/documents {
    // An SMS code alone signs a user in without this claim.
    function hasVerifiedPin() {
      return request.auth != null && request.auth.token.get('pinVerified', false) == true;
    }

    function isDocumentOwner(userId) {
      return hasVerifiedPin() && request.auth.uid == userId;
    }

    function ownsStoredDocument() {
      return isDocumentOwner(resource.data.userId);
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isBoundedString(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isValidContact(contactId, contact) {
      return contact.keys().hasOnly(['userId', 'name', 'msisdn'])
        && isBoundedString(contact.name, 1, 60)
        && contact.msisdn.matches('[+]2250[157][0-9]{8}')
        && contactId == contact.userId + '_' + contact.msisdn;
    }

    match /users/{userId} {
      allow get: if isDocumentOwner(userId);
      allow update: if isDocumentOwner(userId)
        && changesOnly(['displayName', 'language'])
        && isBoundedString(request.resource.data.displayName, 0, 60)
        && request.resource.data.language in ['fr', 'en'];
    }

    match /contacts/{contactId} {
      allow read, delete: if ownsStoredDocument();
      allow create, update: if isDocumentOwner(request.resource.data.userId)
        && isValidContact(contactId, request.resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if ownsStoredDocument();
      allow update: if ownsStoredDocument()
        && changesOnly(['isRead'])
        && request.resource.data.isRead == true;
    }

    // Money and paid features: the owner reads, and only the server writes.
    match /balances/{userId} { allow get: if isDocumentOwner(userId); }
    match /transactions/{transactionId} { allow read: if ownsStoredDocument(); }
    match /monthlySummaries/{summaryId} { allow read: if ownsStoredDocument(); }
    match /moneyRequests/{moneyRequestId} {
      allow read: if isDocumentOwner(resource.data.requesterUserId)
        || isDocumentOwner(resource.data.payerUserId);
    }

    match /subscriptions/{subscriptionId} { allow read: if ownsStoredDocument(); }
    match /usage/{recordId} { allow read: if ownsStoredDocument(); }

    match /loans/{loanId} { allow read: if ownsStoredDocument(); }
    match /billerAccounts/{accountId} { allow read: if ownsStoredDocument(); }

    match /tickets/{ticketId} { allow read: if ownsStoredDocument(); }
    match /orders/{orderId} { allow read: if ownsStoredDocument(); }

    match /ecards/{ecardId} { allow read: if ownsStoredDocument(); }
    match /tvSubscriptions/{subscriptionId} { allow read: if ownsStoredDocument(); }

    // Catalog: every user reads, and only the server writes.
    match /passes/{passId} { allow read: if hasVerifiedPin(); }
    match /dataVolumes/{volumeId} { allow read: if hasVerifiedPin(); }

    match /billers/{billerId} { allow read: if hasVerifiedPin(); }

    match /banks/{bankId} { allow read: if hasVerifiedPin(); }
    match /events/{eventId} { allow read: if hasVerifiedPin(); }
    match /products/{productId} { allow read: if hasVerifiedPin(); }

    match /matches/{matchId} { allow read: if hasVerifiedPin(); }
    match /articles/{articleId} { allow read: if hasVerifiedPin(); }
    match /ecardProducts/{productId} { allow read: if hasVerifiedPin(); }
    match /tvPlans/{planId} { allow read: if hasVerifiedPin(); }
  }
}
