export function createProfile(session, {displayName, birthDate, timeZone}) {
  return session.callFunction('createProfile', {displayName, birthDate, timeZone});
}

export function updateProfile(session, fields) {
  session.updateRecord('users', session.userId, fields);
}

/** A null `circleId` makes new items private. */
export function setDefaultCircle(session, circleId) {
  updateProfile(session, {
    defaultVisibility: circleId ? 'circle' : 'private',
    defaultCircleId: circleId,
  });
}
