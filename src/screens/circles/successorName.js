import {t} from '../../locales/i18n.js';
import {selectHasUnsyncedMembers, selectOtherMembers} from '../../store/circles.js';

/** Names the member who would own `circleId` after the user, or returns null if the user is its only member. */
export function selectSuccessorName(state, circleId) {
  if (selectHasUnsyncedMembers(state, circleId)) {
    return t('circles.anotherMember');
  }
  return selectOtherMembers(state, circleId)[0]?.displayName ?? null;
}
