export function createProfile(session, {displayName, birthDate, timeZone}) {
  return session.callFunction('createProfile', {displayName, birthDate, timeZone});
}

export function updateProfile(session, fields) {
  session.updateRecord('users', session.userId, fields);
}
