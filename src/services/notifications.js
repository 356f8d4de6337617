/**
 * Leaves an entry in Updates for the sign-in that has just succeeded. The server adds one per sign-in, however often
 * this is called, and none for a sign-up. The user must have a profile.
 */
export function recordSignIn(session, {isPinReset = false} = {}) {
  session.queueCall({name: 'recordSignIn', data: {isPinReset}});
}
