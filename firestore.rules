rules_version = '2';

// Whatever is not allowed here is denied, including credentials, code indexes, rate limits and
// the alert outbox. A client writes only listed fields of a document that it owns.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function hasHospitalClaim() {
      return isSignedIn() && 'hospitalId' in request.auth.token;
    }

    function hasSharedPostClaim() {
      return request.auth.token.get('sharedPost', false) == true;
    }

    // An ID token outlives its revocation by up to an hour, so each check reads the live document.
    function getCallerDocument(hospitalId, collection) {
      return get(/databases/$(database)/documents/hospitals/$(hospitalId)/$(collection)/$(request.auth.uid)).data;
    }

    function belongsTo(hospitalId) {
      return hasHospitalClaim() && request.auth.token.hospitalId == hospitalId;
    }

    // The comparison mirrors `isSignInRevoked` in domain/model/staff.ts.
    function hasValidSignIn(staff) {
      return staff.status == 'active'
        && (request.auth.token.get('signInVersion', 0) >= staff.get('signInVersion', 0)
          || request.auth.token.get('signInId', '') == staff.get('keptSignInId', null));
    }

    function isStaffOf(hospitalId) {
      return belongsTo(hospitalId) && !hasSharedPostClaim()
        && hasValidSignIn(getCallerDocument(hospitalId, 'staff'));
    }

    // A listener is billed again whenever a document that its rule read changes, so rules do not
    // read a device, which holds the heartbeat. A post of data format 1 has no grant until it is migrated.
    function getPostDepartmentIds(hospitalId) {
      return exists(/databases/$(database)/documents/hospitals/$(hospitalId)/postGrants/$(request.auth.uid))
        ? getCallerDocument(hospitalId, 'postGrants').grantedDepartmentIds
        : getCallerDocument(hospitalId, 'devices').departmentIds;
    }

    function isSharedPostOf(hospitalId) {
      return belongsTo(hospitalId) && hasSharedPostClaim()
        && getPostDepartmentIds(hospitalId) is list;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isServerTime(field) {
      return request.resource.data[field] == request.time;
    }

    // Never written. Reading it proves that the connection works.
    match /system/connectionProbe {
      allow get: if isSignedIn();
    }

    match /system/escalationJob {
      allow get: if hasHospitalClaim()
        && (isStaffOf(request.auth.token.hospitalId) || isSharedPostOf(request.auth.token.hospitalId));
    }

    match /releaseNotices/{noticeId} {
      allow read: if hasHospitalClaim() && isStaffOf(request.auth.token.hospitalId);
    }

    match /hospitals/{hospitalId} {
      function isStaff() {
        return isStaffOf(hospitalId);
      }

      function isSharedPost() {
        return isSharedPostOf(hospitalId);
      }

      function isMember() {
        return isStaff() || isSharedPost();
      }

      function isAdmin() {
        return isStaff() && getCallerDocument(hospitalId, 'staff').isAdmin == true;
      }

      // Mirrors `canManageDepartment` in domain/accounts/management.ts.
      function canManageDepartment(departmentId) {
        return isAdmin() || (isStaff()
          && 'head_nurse' in getCallerDocument(hospitalId, 'staff').roleIds
          && departmentId in getCallerDocument(hospitalId, 'staff').departmentIds);
      }

      function isCaller(uid) {
        return belongsTo(hospitalId) && request.auth.uid == uid;
      }

      function getDepartmentIds() {
        return hasSharedPostClaim()
          ? getPostDepartmentIds(hospitalId)
          : getCallerDocument(hospitalId, 'staff').departmentIds;
      }

      // `target` is a call or a help request.
      function canMemberRead(target) {
        return (isMember() && target.departmentId in getDepartmentIds())
          || (isStaff() && request.auth.uid in target.alertedStaffIds);
      }

      // A bedside device's session id changes with each call. A revoked device has none.
      function getPatientSessionId() {
        return 'bedsideHospitalId' in request.auth.token
          ? getCallerDocument(hospitalId, 'bedsideGrants').patientSessionId
          : request.auth.uid;
      }

      function isPatientOf(call) {
        return isSignedIn() && !hasHospitalClaim() && call.patientSessionId == getPatientSessionId();
      }

      allow get: if isMember();

      match /departments/{departmentId} {
        allow read: if isMember();
      }

      match /roles/{roleId} {
        allow read: if isMember();
      }

      match /shifts/{shiftId} {
        allow read: if isStaff();
      }

      match /scheduleDays/{dayId} {
        allow read: if isStaff();
      }

      match /rosterCodes/{departmentId} {
        allow get: if canManageDepartment(departmentId);
      }

      match /notices/{noticeId} {
        allow read: if isStaff();
      }

      match /departmentNotices/{noticeId} {
        allow read: if isAdmin() || (isStaff() && resource.data.departmentId in getDepartmentIds());
      }

      match /rooms/{roomId} {
        allow read: if isAdmin();
      }

      match /chainSteps/{stepId} {
        allow read: if isMember();
      }

      match /invites/{inviteId} {
        allow read: if isAdmin();
      }

      match /logEntries/{entryId} {
        allow read: if isAdmin();
      }

      match /callRecords/{recordId} {
        allow list: if isAdmin() || canManageDepartment(resource.data.departmentId);
      }

      // The hospital's totals have a null department.
      match /periodTotals/{totalsId} {
        allow list: if canManageDepartment(resource.data.departmentId);
      }

      match /totalsGaps/{gapId} {
        allow list: if isStaff();
      }

      match /totalsStatus/current {
        allow get: if isStaff();
      }

      match /staff/{staffId} {
        // A revoked or deactivated sign-in still sees its own document, and so learns why alerts stopped.
        allow get: if isCaller(staffId);
        allow read: if isAdmin()
          || (isStaff() && resource.data.status == 'active')
          || (isSharedPost() && resource.data.status == 'active'
            && resource.data.departmentIds.hasAny(getDepartmentIds()));
        allow update: if isCaller(staffId) && isStaff()
          && changesOnly(['lang', 'alertWhenOffShift', 'offShiftPrompt', 'noticesReadAt', 'isPinPromptDismissed'])
          && request.resource.data.lang in ['en', 'es', 'fr', 'de', 'pt', 'it', 'ru', 'uk', 'tr', 'ar', 'hi', 'zh']
          && request.resource.data.alertWhenOffShift is bool
          && request.resource.data.get('offShiftPrompt', 'unasked') in [resource.data.get('offShiftPrompt', 'unasked'), 'answered']
          && request.resource.data.get('isPinPromptDismissed', false) is bool
          && (request.resource.data.noticesReadAt == resource.data.noticesReadAt || isServerTime('noticesReadAt'));
      }

      match /devices/{deviceId} {
        function isOwnedByStaff(device) {
          return isStaff() && device.staffId == request.auth.uid;
        }

        // A revoked device sees its own document disappear.
        allow get: if belongsTo(hospitalId) && resource == null;
        allow get: if (isCaller(deviceId) && hasSharedPostClaim()) || isOwnedByStaff(resource.data);
        allow read: if isAdmin();
        allow read: if isMember() && resource.data.ownerDepartmentIds.hasAny(getDepartmentIds());
        allow read: if isStaff() && resource.data.sharedPost == true
          && resource.data.departmentIds.hasAny(getDepartmentIds());
        allow update: if isCaller(deviceId) && isSharedPost()
          && changesOnly(['lastSeen']) && isServerTime('lastSeen');
        allow update: if isOwnedByStaff(resource.data)
          && changesOnly(['lastSeen', 'departmentIds'])
          && isServerTime('lastSeen')
          && request.resource.data.departmentIds is list
          && request.resource.data.departmentIds.size() <= getDepartmentIds().size()
          && request.resource.data.departmentIds.hasOnly(getDepartmentIds());

        match /alerts/{alertId} {
          allow read: if isStaff() && deviceId in getCallerDocument(hospitalId, 'staff').pushTokens;
        }
      }

      match /bedsideDevices/{deviceId} {
        function isBattery(battery) {
          return battery == null || (battery.keys().hasOnly(['percent', 'isCharging'])
            && battery.percent is int && battery.percent >= 0 && battery.percent <= 100
            && battery.isCharging is bool);
        }

        allow read: if isAdmin() || (isMember() && resource.data.departmentId in getDepartmentIds());
        allow update: if isSignedIn() && request.auth.uid == deviceId
          && request.auth.token.get('bedsideHospitalId', null) == hospitalId
          && changesOnly(['lastSeen', 'battery']) && isServerTime('lastSeen')
          && isBattery(request.resource.data.battery);
      }

      match /helpRequests/{helpRequestId} {
        allow read: if canMemberRead(resource.data);
      }

      match /refusedCalls/{refusedCallId} {
        allow read: if canMemberRead(resource.data);
      }

      match /calls/{callId} {
        // The statuses mirror the `holder` row in domain/calls/status.ts.
        function isStatusChange(previousStatuses, status, timeField) {
          return resource.data.status in previousStatuses
            && request.resource.data.status == status
            && changesOnly(['status', 'statusChangedAt', 'statusActorId', 'requestCount', timeField])
            // A Resolve writes the count that the holder saw, so that it fails after a newer request.
            && request.resource.data.get('requestCount', 1) == resource.data.get('requestCount', 1)
            && request.resource.data.statusActorId == request.auth.uid
            && isServerTime('statusChangedAt') && isServerTime(timeField);
        }

        // An alert opens a call and its chat to another department only while the call is open.
        // `canReadChat` in domain/chat/chatReaders.ts mirrors this.
        function canReadCall(call) {
          return isPatientOf(call) || (canMemberRead(call)
            && (!(call.status in ['resolved', 'cancelled']) || call.departmentId in getDepartmentIds()));
        }

        function canReadParentCall() {
          return canReadCall(get(/databases/$(database)/documents/hospitals/$(hospitalId)/calls/$(callId)).data);
        }

        allow read: if canReadCall(resource.data);
        // For the timeline of a row in the history or the log, also to learn that the call is purged.
        allow get: if isAdmin() || (isStaff() && resource == null);

        // Only the server changes a group of calls. `urgentPending` mirrors `callSchema`.
        allow update: if isStaff() && resource.data.holderStaffId == request.auth.uid
          && resource.data.get('groupCallIds', [callId]).size() == 1
          && !resource.data.get('urgentPending', false)
          && (isStatusChange(['accepted'], 'coming', 'comingAt')
            || isStatusChange(['accepted', 'coming'], 'with_patient', 'arrivedAt')
            || isStatusChange(['accepted', 'coming', 'with_patient'], 'resolved', 'resolvedAt'));

        match /messages/{messageId} {
          allow read: if canReadParentCall();
        }

        match /voiceFiles/{voiceFileId} {
          allow get: if canReadParentCall();
        }
      }
    }
  }
}
