rules_version = '2';

// Whatever is not allowed here is denied. Staff have no direct access: they use callables.
service cloud.firestore {
  match /databases/{database}/documents {
    function isMember() {
      return request.auth != null && request.auth.token.get('role', null) == 'member';
    }

    function isOwner(memberId) {
      return isMember() && request.auth.uid == memberId;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isAmount(value, minCents) {
      return value is int && value >= minCents && value <= 100000000;
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isSpendingCategory(value) {
      return value in ['groceries', 'dining', 'transport', 'shopping', 'bills', 'health',
                       'entertainment', 'travel', 'cash', 'other'];
    }

    // Shared data

    match /employers/{employerId} {
      allow get: if isMember() && request.auth.token.employerId == employerId;
    }

    match /partnerOffers/{offerId} {
      allow read: if isMember();
    }

    match /atms/{atmId} {
      allow read: if isMember();
    }

    // A member's own data

    match /{collection}/{documentId} {
      allow read: if collection in ['wallets', 'cards', 'shifts', 'employerDeposits', 'advances',
                                    'payPeriods', 'transactions', 'transfers', 'eTransferUsage',
                                    'cashbackTotals', 'budgets', 'merchantCategories',
                                    'notifications', 'disputes', 'supportMessages']
        && isOwner(resource.data.memberId);
    }

    match /members/{memberId} {
      function isValidPreferences(preferences) {
        return hasExactly(preferences, ['language', 'autoPayConsentedAt', 'personalLimitCents',
                                        'mutedNotificationKinds'])
          && preferences.language in ['en', 'fr']
          && preferences.autoPayConsentedAt
               in [null, request.time, resource.data.preferences.autoPayConsentedAt]
          && (preferences.personalLimitCents == null || isAmount(preferences.personalLimitCents, 0))
          && preferences.mutedNotificationKinds is list
          && preferences.mutedNotificationKinds.size() <= 10
          && preferences.mutedNotificationKinds.hasOnly([
               'pay_available', 'deposit', 'payday', 'purchase', 'decline', 'transfer_received',
               'etransfer_outcome', 'cashback', 'support_reply', 'dispute_outcome']);
      }

      allow get: if isOwner(memberId);
      allow update: if isOwner(memberId)
        && changesOnly(['preferences'])
        && isValidPreferences(request.resource.data.preferences);
    }

    match /transactions/{transactionId} {
      allow update: if isOwner(resource.data.memberId)
        && resource.data.type in ['card_purchase', 'atm', 'refund']
        && changesOnly(['category'])
        && isSpendingCategory(request.resource.data.category);
    }

    // The ID starts with the member ID, so one member cannot occupy the ID of another.
    match /merchantCategories/{choiceId} {
      function isValidChoice(choice) {
        return hasExactly(choice, ['id', 'memberId', 'category'])
          && choice.id == choiceId
          && choiceId.split(':')[0] == choice.memberId
          && isSpendingCategory(choice.category);
      }

      allow create, update: if isOwner(request.resource.data.memberId)
        && isValidChoice(request.resource.data);
    }

    match /budgets/{budgetId} {
      function isValidBudget(budget) {
        return hasExactly(budget, ['id', 'memberId', 'category', 'limitCents', 'period'])
          && isSpendingCategory(budget.category)
          && budget.period in ['week', 'month']
          && isAmount(budget.limitCents, 1)
          && budget.id == budgetId
          && budgetId == [budget.memberId, budget.period, budget.category].join(':');
      }

      allow create, update: if isOwner(request.resource.data.memberId)
        && isValidBudget(request.resource.data);
      allow delete: if isOwner(budgetId.split(':')[0]);
    }

    match /notifications/{notificationId} {
      allow update: if isOwner(resource.data.memberId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

    match /supportMessages/{messageId} {
      function isValidMessage(message) {
        return hasExactly(message, ['id', 'memberId', 'fromAgent', 'body', 'sentAt'])
          && message.id == messageId
          && messageId.matches('[A-Za-z0-9_-]{1,36}')
          && message.fromAgent == false
          && isText(message.body, 2000)
          && message.sentAt == request.time;
      }

      allow create: if isOwner(request.resource.data.memberId)
        && isValidMessage(request.resource.data);
    }
  }
}
