rules_version = '2';

// A client writes only its own noticeReads and two preference fields of its own profile.
// Every other write, roles included, goes through a callable.
service cloud.firestore {
  match /databases/{database}/documents {
    function getRecord(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getCaller() {
      return getRecord('profiles', request.auth.uid);
    }

    // signIn puts the email in the token, so a change of email ends the previous holder's access.
    function isTokenOutdated() {
      return 'academyEmail' in request.auth.token
        && request.auth.token.academyEmail != getCaller().email;
    }

    function isActive() {
      return request.auth != null && getCaller().isActive == true && !isTokenOutdated();
    }

    function hasRole(role) {
      return isActive() && getCaller().role == role;
    }

    function isOwner(profileId) {
      return isActive() && request.auth.uid == profileId;
    }

    function leadsModule(moduleId) {
      return hasRole('teacher') && getRecord('modules', moduleId).teacherId == request.auth.uid;
    }

    function teachesModule(moduleId) {
      return leadsModule(moduleId)
        || (hasRole('teacher')
          && request.auth.uid in getRecord('modules', moduleId).substituteTeacherIds);
    }

    match /profiles/{profileId} {
      function hasValidPreferences() {
        let profile = request.resource.data;
        return profile.diff(resource.data).affectedKeys().hasOnly(['locale', 'mutedCategories'])
          && profile.locale in ['it', 'en']
          && profile.mutedCategories is list
          && profile.mutedCategories.size() <= 5
          && profile.mutedCategories.hasOnly(['timetable', 'office', 'deadline', 'event', 'course']);
      }

      allow read: if hasRole('staff') || isOwner(profileId);
      allow update: if isOwner(profileId) && hasValidPreferences();
    }

    match /publicProfiles/{profileId} {
      allow read: if hasRole('staff')
        || hasRole('teacher')
        || (isActive() && resource.data.role in ['teacher', 'staff']);
    }

    match /programmes/{programmeId} {
      allow read: if isActive();
    }

    match /modules/{moduleId} {
      allow read: if isActive();
    }

    match /rooms/{roomId} {
      allow read: if isActive();
    }

    match /enrolments/{enrolmentId} {
      allow read: if hasRole('staff')
        || isOwner(resource.data.studentId)
        || teachesModule(resource.data.moduleId);
    }

    match /lessons/{lessonId} {
      allow read: if isActive();
    }

    match /attendanceWindows/{lessonId} {
      allow read: if hasRole('staff')
        || (hasRole('teacher') && isOwner(getRecord('lessons', lessonId).teacherId))
        || leadsModule(getRecord('lessons', lessonId).moduleId);
    }

    match /attendance/{attendanceId} {
      allow read: if hasRole('staff')
        || isOwner(resource.data.studentId)
        || teachesModule(resource.data.moduleId);
    }

    match /examSessions/{sessionId} {
      allow read: if isActive();

      match /seatAssignments/{seatNumber} {
        allow read: if hasRole('staff');
      }
    }

    match /seatAvailability/{sessionId} {
      allow read: if isActive();
    }

    match /bookings/{bookingId} {
      allow read: if hasRole('staff')
        || isOwner(resource.data.studentId)
        || leadsModule(resource.data.moduleId);
    }

    match /waitlistEntries/{entryId} {
      allow read: if hasRole('staff')
        || isOwner(resource.data.studentId)
        || leadsModule(resource.data.moduleId);
    }

    match /notices/{noticeId} {
      function isInAudience(audienceKey) {
        return audienceKey in ['all', 'profile:' + request.auth.uid]
          || (hasRole('student') && audienceKey == 'year:' + string(getCaller().year))
          || (audienceKey.matches('module:.+')
            && audienceKey.split(':')[1] in getCaller().moduleIds);
      }

      allow read: if hasRole('staff')
        || (isActive() && isInAudience(resource.data.audienceKey))
        || isOwner(resource.data.authorId);
    }

    match /noticeReads/{readId} {
      function isValidOwnRead() {
        let noticeRead = request.resource.data;
        return isOwner(noticeRead.profileId)
          && noticeRead.keys().hasOnly(['noticeId', 'profileId', 'readAt'])
          && readId == noticeRead.profileId + '_' + noticeRead.noticeId
          && noticeRead.readAt is timestamp;
      }

      allow read: if hasRole('staff') || isOwner(resource.data.profileId);
      allow create, update: if isValidOwnRead();
    }

    match /auditEntries/{entryId} {
      allow read: if hasRole('staff');
    }
  }
}
