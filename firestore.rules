rules_version = '2';

// Each document is a record of lib/domain plus the server timestamp `syncedAt`.
// These rules must accept every record that the zod schemas accept: a refused record stays unsynced.
// They read only the caller's member document, because a batch may read at most 20 documents and
// a void, payment or refund may arrive before its invoice. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // Values. The limits are those of lib/domain/limits.ts.

    // The client SDK sends -0 as a float.
    function isInteger(value, min, max) {
      return (value is int || value == 0) && value >= min && value <= max;
    }

    function isAmount(value) {
      return isInteger(value, 0, 1000000000000);
    }

    function isPositiveAmount(value) {
      return isInteger(value, 1, 1000000000000);
    }

    function isEpochMs(value) {
      return isInteger(value, 0, 8640000000000000);
    }

    function isPercent(value) {
      return value is number && value >= 0 && value <= 100;
    }

    // zod counts code points, and size() counts up to two UTF-16 units for each.
    function isText(value, maxLength) {
      return value is string && value.size() <= 2 * maxLength;
    }

    function isName(value) {
      return isText(value, 120) && value != '';
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isTaxCategory(value) {
      return value in ['goods', 'food', 'service'];
    }

    function isTenderMethod(value) {
      return value in ['cash', 'transfer', 'card'];
    }

    function isPaymentMethod(value) {
      return value in ['cash', 'transfer', 'card', 'credit'];
    }

    // One write may evaluate 1,000 expressions, so each device validates the lines when it pulls them.
    function isLineList(value) {
      return value is list && value.size() <= 1000;
    }

    // Callers

    function getMember(storeId) {
      return get(/databases/$(database)/documents/stores/$(storeId)/members/$(request.auth.uid)).data;
    }

    function isActiveMember(storeId) {
      return request.auth != null && getMember(storeId).status == 'active';
    }

    function isStoreOwner(storeId) {
      return isActiveMember(storeId) && getMember(storeId).role == 'owner';
    }

    // Records. Reading a missing field is an error, which denies the write.

    // The written document belongs to the caller, and has no fields but the common ones and `fields`.
    function isCallerRecord(data, recordId, fields) {
      return data.keys().hasOnly(fields.concat(['formatVersion', 'id', 'ownerId', 'deviceId', 'syncedAt']))
        && data.formatVersion == 1
        && data.id == recordId && isId(recordId)
        && data.ownerId == request.auth.uid
        && isId(data.deviceId)
        && data.syncedAt == request.time;
    }

    function isEditableCallerRecord(data, recordId, fields) {
      return isCallerRecord(data, recordId, fields.concat(['updatedAt', 'deleted']))
        && isEpochMs(data.updatedAt)
        && data.deleted is bool;
    }

    // The stored document belongs to the caller, and the write wins by isNewerVersion in lib/domain/records.ts.
    function isNewerVersionByOwner() {
      let stored = resource.data;
      let written = request.resource.data;
      return stored.ownerId == request.auth.uid
        && (written.updatedAt > stored.updatedAt
          || (written.updatedAt == stored.updatedAt && written.deviceId > stored.deviceId));
    }

    function isBankAccount(account) {
      return account.keys().hasOnly(['bankBin', 'accountNumber', 'accountName'])
        && account.bankBin.matches('[0-9]{6}')
        && account.accountNumber.matches('[A-Za-z0-9]{1,19}')
        && isText(account.accountName, 120);
    }

    function isTaxRates(rates) {
      return rates.keys().hasOnly(['goods', 'food', 'service'])
        && isPercent(rates['goods']) && isPercent(rates['food']) && isPercent(rates['service']);
    }

    function isStore(data, id) {
      return isCallerRecord(data, id, ['name', 'taxId', 'address', 'phone', 'category', 'timeZone',
          'taxRates', 'invoicePrefix', 'taxYears', 'priorRevenue', 'bankAccount', 'currency',
          'initialTaxMethod', 'createdAt', 'updatedAt'])
        && isName(data.name)
        && isText(data.taxId, 30)
        && isText(data.address, 200)
        && isText(data.phone, 30)
        && isTaxCategory(data.category)
        && isText(data.timeZone, 64)
        && isTaxRates(data.taxRates)
        && data.invoicePrefix.matches('[A-Z0-9]{1,8}')
        && data.taxYears.keys().join(',').matches('([0-9]{4},?)*')
        && data.priorRevenue.keys().join(',').matches('([0-9]{4}-Q[1-4],?)*')
        && (data.bankAccount == null || isBankAccount(data.bankAccount))
        && isEpochMs(data.updatedAt);
    }

    function isProduct(data, id) {
      return isEditableCallerRecord(data, id, ['name', 'sku', 'barcode', 'unit', 'price', 'cost',
          'taxCategory', 'tracksStock', 'lowStockAtThousandths', 'archived'])
        && isName(data.name)
        && isText(data.sku, 64)
        && isText(data.barcode, 64)
        && isText(data.unit, 20)
        && (data.price == null || isAmount(data.price))
        && (data.cost == null || isAmount(data.cost))
        && isTaxCategory(data.taxCategory)
        && data.tracksStock is bool
        && isInteger(data.lowStockAtThousandths, 0, 1000000000)
        && data.archived is bool;
    }

    function isCustomer(data, id) {
      return isEditableCallerRecord(data, id, ['name', 'phone'])
        && isName(data.name)
        && isText(data.phone, 30);
    }

    function isExpense(data, id) {
      return isEditableCallerRecord(data, id, ['date', 'category', 'amount', 'method', 'note'])
        && isDate(data.date)
        && data.category in ['rent', 'stock', 'wages', 'utilities', 'other']
        && isPositiveAmount(data.amount)
        && isTenderMethod(data.method)
        && isText(data.note, 200);
    }

    function isDiscount(discount) {
      return discount.keys().hasOnly(['type', 'value'])
        && ((discount.type == 'amount' && isAmount(discount.value))
          || (discount.type == 'percent' && isPercent(discount.value)));
    }

    function isDraft(data, id) {
      return isEditableCallerRecord(data, id, ['label', 'lines', 'discount', 'paymentMethod', 'customerId'])
        && isText(data.label, 120)
        && isLineList(data.lines)
        && isDiscount(data.discount)
        && isPaymentMethod(data.paymentMethod)
        && (data.customerId == null || isId(data.customerId));
    }

    // `createdAt` is not compared with the request time: a sale made offline may sync at any later date.
    function isInvoice(data, id) {
      return isCallerRecord(data, id, ['kind', 'number', 'createdAt', 'businessDate', 'customerId',
          'paymentMethod', 'subtotal', 'discount', 'taxTotal', 'total', 'lines'])
        && isLineList(data.lines)
        && ((data.kind == 'sale' && data.lines.size() > 0)
          || (data.kind == 'openingBalance' && data.lines.size() == 0 && data.paymentMethod == 'credit'))
        && data.number.matches('[A-Z0-9]{1,8}-[A-Z2-9]{4}-[0-9]{6,9}')
        && isEpochMs(data.createdAt)
        && isDate(data.businessDate)
        && isPaymentMethod(data.paymentMethod)
        && (data.customerId == null ? data.paymentMethod != 'credit' : isId(data.customerId))
        && isAmount(data.subtotal)
        && isAmount(data.discount)
        && isAmount(data.taxTotal)
        && isAmount(data.total)
        && data.total == data.subtotal - data.discount;
    }

    function isInvoiceVoid(data, id) {
      return isCallerRecord(data, id, ['invoiceBusinessDate', 'reason', 'voidedAt', 'voidedDate'])
        && isDate(data.invoiceBusinessDate)
        && isText(data.reason, 200) && data.reason != ''
        && isEpochMs(data.voidedAt)
        && isDate(data.voidedDate);
    }

    function isSettlement(data, id, fields) {
      return isCallerRecord(data, id,
          fields.concat(['invoiceId', 'invoiceBusinessDate', 'customerId', 'amount', 'method']))
        && isId(data.invoiceId)
        && isDate(data.invoiceBusinessDate)
        && isId(data.customerId)
        && isPositiveAmount(data.amount)
        && isTenderMethod(data.method);
    }

    function isPayment(data, id) {
      return isSettlement(data, id, ['groupId', 'paidAt', 'paidDate'])
        && isId(data.groupId)
        && isEpochMs(data.paidAt)
        && isDate(data.paidDate);
    }

    function isRefund(data, id) {
      return isSettlement(data, id, ['paymentId', 'reason', 'refundedAt', 'refundedDate'])
        && isId(data.paymentId)
        && data.reason in ['mistake', 'refundDue']
        && isEpochMs(data.refundedAt)
        && isDate(data.refundedDate);
    }

    function isStockMovement(data, id) {
      return isCallerRecord(data, id, ['productId', 'qtyThousandths', 'reason', 'note', 'at', 'businessDate'])
        && isId(data.productId)
        && isInteger(data.qtyThousandths, -1000000000, 1000000000)
        && ((data.reason == 'receive' && data.qtyThousandths > 0)
          || (data.reason == 'damage' && data.qtyThousandths < 0)
          || (data.reason == 'count' && data.qtyThousandths != 0))
        && isText(data.note, 200)
        && isEpochMs(data.at)
        && isDate(data.businessDate);
    }

    // Paths. No client deletes a document, or writes `users` or `members`.

    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
    }

    match /stores/{storeId} {
      allow get: if isActiveMember(storeId);
      // Sync polls the store with a query that has the filter `id == storeId`.
      allow list: if isActiveMember(resource.data.id);
      allow update: if isStoreOwner(storeId)
        && isNewerVersionByOwner()
        && isStore(request.resource.data, storeId)
        && !request.resource.data.diff(resource.data).affectedKeys()
          .hasAny(['currency', 'initialTaxMethod', 'createdAt']);

      match /members/{id} {
        allow read: if isActiveMember(storeId);
      }

      match /products/{id} {
        allow read: if isActiveMember(storeId);
        allow create: if isActiveMember(storeId) && isProduct(request.resource.data, id);
        allow update: if isActiveMember(storeId) && isNewerVersionByOwner() && isProduct(request.resource.data, id);
      }

      match /customers/{id} {
        allow read: if isActiveMember(storeId);
        allow create: if isActiveMember(storeId) && isCustomer(request.resource.data, id);
        allow update: if isActiveMember(storeId) && isNewerVersionByOwner() && isCustomer(request.resource.data, id);
      }

      match /expenses/{id} {
        allow read: if isActiveMember(storeId);
        allow create: if isActiveMember(storeId) && isExpense(request.resource.data, id);
        allow update: if isActiveMember(storeId) && isNewerVersionByOwner() && isExpense(request.resource.data, id);
      }

      match /drafts/{id} {
        allow read: if isActiveMember(storeId);
        allow create: if isActiveMember(storeId) && isDraft(request.resource.data, id);
        allow update: if isActiveMember(storeId) && isNewerVersionByOwner() && isDraft(request.resource.data, id);
      }

      match /invoices/{id} {
        allow read: if isActiveMember(storeId);
        allow create: if isActiveMember(storeId) && isInvoice(request.resource.data, id);
      }

      match /invoiceVoids/{id} {
        allow read: if isActiveMember(storeId);
        allow create: if isStoreOwner(storeId) && isInvoiceVoid(request.resource.data, id);
      }

      match /payments/{id} {
        allow read: if isActiveMember(storeId);
        allow create: if isActiveMember(storeId) && isPayment(request.resource.data, id);
      }

      match /refunds/{id} {
        allow read: if isActiveMember(storeId);
        allow create: if isStoreOwner(storeId) && isRefund(request.resource.data, id);
      }

      match /stockMovements/{id} {
        allow read: if isActiveMember(storeId);
        allow create: if isStockMovement(request.resource.data, id)
          && (request.resource.data.reason == 'receive' ? isActiveMember(storeId) : isStoreOwner(storeId));
      }
    }
  }
}
