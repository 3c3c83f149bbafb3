rules_version = '2';

// Every collection has one kind of owner: a member, the organization or the server.
// The limits repeat domain/src/core/limits.ts; rules-tests/ checks that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // The member document is read on every request, because a token outlives a removal by up to an hour.
    function hasActiveMembership(orgId) {
      let member = get(getPath('members', request.auth.uid)).data;
      return member.orgId == orgId
        && member.status == 'active'
        && request.auth.token.auth_time >= member.minAuthTime;
    }

    function isMemberOf(orgId) {
      return request.auth != null && request.auth.token.orgId == orgId && hasActiveMembership(orgId);
    }

    function isInOrganization() {
      return isMemberOf(resource.data.orgId);
    }

    // Deleting an absent document is allowed, so that two members can delete the same one.
    function isAlreadyDeleted() {
      return resource == null && isMemberOf(request.auth.token.orgId);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isNewOrganizationChild(id, fields) {
      let data = request.resource.data;
      return isMemberOf(data.orgId)
        && data.id == id
        && data.keys().hasOnly(fields.concat(['id', 'orgId']));
    }

    function hasValidCreator() {
      return isUser(request.resource.data.createdBy) && request.resource.data.createdAt is int;
    }

    function isNewProjectChild(id, fields) {
      let data = request.resource.data;
      return isNewOrganizationChild(id, fields.concat(['projectId', 'createdBy', 'createdAt']))
        && hasValidCreator()
        && getAfter(getPath('projects', data.projectId)).data.orgId == data.orgId;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, 0, maxLength);
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isList(value, maxCount) {
      return value is list && value.size() <= maxCount;
    }

    function isCents(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    function isQty(value) {
      return value is number && value > 0 && value <= 1000000;
    }

    function isTrade(value) {
      return value in ['roofing', 'exteriors', 'painting', 'windows_doors', 'flooring', 'landscaping',
        'tree_services', 'cleaning', 'handyman', 'remodeling', 'property_maintenance'];
    }

    match /organizations/{id} {
      allow read: if isInOrganization();
    }

    match /members/{userId} {
      function isValidProfile(data) {
        return isText(data.displayName, 1, 120)
          && data.notifications.keys().hasOnly(['newLeadAlert', 'newLeadEmail'])
          && data.notifications.newLeadAlert is bool
          && data.notifications.newLeadEmail is bool;
      }

      allow read: if isUser(userId) || isInOrganization();
      allow update: if isUser(userId)
        && isInOrganization()
        && changesOnly(['displayName', 'notifications'])
        && isValidProfile(request.resource.data);

      // Idempotency records of the outbox. They are create-only, so a resent batch is refused whole.
      match /operations/{operationId} {
        allow get: if isUser(userId);
        allow create: if isUser(userId)
          && isMemberOf(request.auth.token.orgId)
          && request.resource.data.keys().hasOnly(['expiresAt'])
          && request.resource.data.expiresAt is timestamp;
      }
    }

    match /projects/{id} {
      function getProjectFields() {
        return ['title', 'customerName', 'customerPhone', 'customerEmail', 'address', 'lat', 'lng',
          'trade', 'status', 'updatedAt'];
      }

      function isValidProject(data) {
        return isText(data.title, 1, 120)
          && isText(data.customerName, 1, 120)
          && isOptionalText(data.customerPhone, 40)
          && isOptionalText(data.customerEmail, 254)
          && isOptionalText(data.address, 300)
          && (data.lat == null || isInRange(data.lat, -90, 90))
          && (data.lng == null || isInRange(data.lng, -180, 180))
          && isTrade(data.trade)
          && data.status in ['lead', 'estimating', 'proposed', 'won', 'lost', 'archived']
          && data.updatedAt is int;
      }

      allow read: if isInOrganization();
      allow create: if isNewOrganizationChild(id, getProjectFields().concat(['summary', 'createdBy', 'createdAt']))
        && hasValidCreator()
        && request.resource.data.summary == {'totalCents': null, 'captureCount': 0, 'coverKey': null}
        && isValidProject(request.resource.data);
      allow update: if isInOrganization()
        && changesOnly(getProjectFields())
        && isValidProject(request.resource.data);
    }

    match /captures/{id} {
      function isValidCapture(data) {
        return data.kind in ['photo', 'video', 'voice', 'walkthrough', 'scan3d', 'measurement']
          && data.uploadState in ['queued', 'done']
          && isText(data.caption, 0, 200);
      }

      allow read: if isInOrganization();
      allow create: if isNewProjectChild(id, ['kind', 'caption', 'storageKey', 'thumbnailKey', 'uploadState',
          'parentCaptureId', 'fileName', 'sizeBytes', 'width', 'height', 'durationSeconds', 'markerSeconds',
          'frames', 'transcript', 'transcriptSegments', 'transcriptState'])
        && isValidCapture(request.resource.data)
        && request.resource.data.transcript == null
        && request.resource.data.transcriptState == null;
      allow update: if isInOrganization()
        && isUser(resource.data.createdBy)
        && changesOnly(['caption', 'uploadState'])
        && isValidCapture(request.resource.data)
        && request.resource.data.uploadState in [resource.data.uploadState, 'done'];
    }

    match /measurements/{id} {
      function isValidMeasurement(data) {
        return isText(data.label, 1, 120)
          && isQty(data.value)
          && data.unit in ['ft', 'in', 'm', 'sqft', 'sqm', 'lf', 'count', 'square'];
      }

      function hasOwnCapture(data) {
        let capture = getAfter(getPath('captures', data.captureId)).data;
        return capture.projectId == data.projectId && isUser(capture.createdBy);
      }

      allow read: if isInOrganization();
      allow create: if isNewProjectChild(id, ['captureId', 'label', 'value', 'unit'])
        && hasOwnCapture(request.resource.data)
        && isValidMeasurement(request.resource.data);
      allow update: if isInOrganization()
        && isUser(resource.data.createdBy)
        && changesOnly(['label', 'value', 'unit'])
        && isValidMeasurement(request.resource.data);
    }

    match /aiRequests/{id} {
      allow read: if isInOrganization();
    }

    match /findings/{id} {
      function isValidFinding(data) {
        return isText(data.text, 1, 1000)
          && data.category in ['issue', 'area', 'material']
          && isList(data.sourceCaptureIds, 100)
          && data.aiGenerated is bool
          && data.edited is bool;
      }

      allow read: if isInOrganization();
      allow create: if isNewProjectChild(id, ['text', 'category', 'sourceCaptureIds', 'aiGenerated', 'edited'])
        && isValidFinding(request.resource.data);
      allow update: if isInOrganization()
        && changesOnly(['text', 'category', 'edited'])
        && isValidFinding(request.resource.data);
      allow delete: if isAlreadyDeleted() || isInOrganization();
    }

    match /priceItems/{id} {
      function getPriceItemFields() {
        return ['name', 'trade', 'unit', 'unitCostCents', 'markupPct', 'kind', 'sku', 'aliases'];
      }

      function isValidPriceItem(data) {
        return isText(data.name, 1, 200)
          && isTrade(data.trade)
          && isText(data.unit, 1, 40)
          && isCents(data.unitCostCents)
          && isInRange(data.markupPct, 0, 500)
          && data.kind in ['task', 'material', null]
          && isOptionalText(data.sku, 120)
          && isList(data.aliases, 50);
      }

      allow read: if isInOrganization();
      allow create: if isNewOrganizationChild(id, getPriceItemFields())
        && isValidPriceItem(request.resource.data);
      allow update: if isInOrganization()
        && changesOnly(getPriceItemFields())
        && isValidPriceItem(request.resource.data);
      allow delete: if isAlreadyDeleted() || isInOrganization();
    }

    match /estimates/{id} {
      function getEstimateFields() {
        return ['taxPct', 'discountCents', 'depositPct', 'scopeItems', 'updatedAt'];
      }

      function isValidDraft(data) {
        return data.status == 'draft'
          && isInRange(data.taxPct, 0, 100)
          && isCents(data.discountCents)
          && isInRange(data.depositPct, 0, 100)
          && data.scopeItems is map
          && data.scopeItems.size() <= 500
          && data.updatedAt is int;
      }

      allow read: if isInOrganization();
      allow create: if isNewProjectChild(id, getEstimateFields().concat(['status', 'version', 'subtotalCents', 'totalCents']))
        && isValidDraft(request.resource.data)
        && request.resource.data.version == null
        && request.resource.data.subtotalCents == 0
        && request.resource.data.totalCents == 0;
      allow update: if isInOrganization()
        && changesOnly(getEstimateFields())
        && isValidDraft(request.resource.data);
    }

    match /lineItems/{id} {
      function getLineItemFields() {
        return ['kind', 'trade', 'description', 'section', 'qty', 'unit', 'unitPriceCents', 'markupPct',
          'taxable', 'optional', 'needsPrice', 'priceItemId', 'suggestedPriceItemIds', 'edited', 'formula',
          'coverage', 'unroundedQty', 'isEstimated', 'sourceCaptureIds', 'scopeItemId', 'lineKey', 'sort'];
      }

      function isValidLineItem(data) {
        return data.kind in ['task', 'material']
          && isTrade(data.trade)
          && isText(data.description, 1, 200)
          && isText(data.section, 0, 120)
          && isQty(data.qty)
          && isText(data.unit, 1, 40)
          && isCents(data.unitPriceCents)
          && isInRange(data.markupPct, 0, 500)
          && data.taxable is bool
          && data.optional is bool
          && data.needsPrice is bool
          && isOptionalText(data.priceItemId, 128)
          && isList(data.suggestedPriceItemIds, 3)
          && data.aiGenerated is bool
          && data.edited is bool
          && isOptionalText(data.formula, 2000)
          && (data.coverage == null || data.coverage is map)
          && (data.unroundedQty == null || data.unroundedQty is number)
          && data.isEstimated is bool
          && isList(data.sourceCaptureIds, 100)
          && isOptionalText(data.scopeItemId, 128)
          && isOptionalText(data.lineKey, 250)
          && data.sort is int;
      }

      function isInDraft(data) {
        let estimate = getAfter(getPath('estimates', data.estimateId)).data;
        return estimate.orgId == data.orgId && estimate.projectId == data.projectId && estimate.status == 'draft';
      }

      allow read: if isInOrganization();
      allow create: if isNewProjectChild(id, getLineItemFields().concat(['estimateId', 'aiGenerated']))
        && isInDraft(request.resource.data)
        && isValidLineItem(request.resource.data);
      allow update: if isInOrganization()
        && isInDraft(resource.data)
        && changesOnly(getLineItemFields())
        && isValidLineItem(request.resource.data);
      allow delete: if isAlreadyDeleted() || (isInOrganization() && isInDraft(resource.data));
    }

    match /visualizations/{id} {
      allow read: if isInOrganization();
    }

    match /masks/{id} {
      allow read: if isInOrganization();
    }

    match /documents/{id} {
      allow read: if isInOrganization();
    }

    match /leads/{id} {
      allow read: if isInOrganization();
    }

    match /receptionistConfigs/{id} {
      allow read: if isInOrganization();
    }

    // Every other collection is readable and writable only by the server.
  }
}
