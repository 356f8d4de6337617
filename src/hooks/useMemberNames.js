import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {t} from '../locales/i18n.js';
import {formatNameList} from '../locales/phrases.js';
import {selectRecordsWhere} from '../store/records.js';
import {selectUserId} from '../store/users.js';

const MAX_SUMMARY_NAME_COUNT = 4;

/** Returns functions that name the present and former members of `circleId`. */
export function useMemberNames(circleId) {
  const ownUserId = useSelector(selectUserId);
  const memberships = useSelector(state =>
    selectRecordsWhere(state, 'memberships', 'circleId', circleId),
  );

  return useMemo(() => {
    function getName(userId) {
      return (
        memberships.find(membership => membership.userId === userId)?.displayName ??
        t('common.formerMember')
      );
    }

    /** As `getName`, but "You" for the signed-in user. */
    function getLabel(userId) {
      return userId === ownUserId ? t('common.you') : getName(userId);
    }

    /** Formats `userIds` as "You, Jonas and Priya". */
    function formatLabels(userIds) {
      const otherIds = userIds.filter(userId => userId !== ownUserId);
      return formatNameList(
        (userIds.includes(ownUserId) ? [ownUserId, ...otherIds] : otherIds).map(getLabel),
      );
    }

    /** As `formatLabels`, but a count, such as "7 members", for a long list. */
    function summarizeLabels(userIds) {
      return userIds.length > MAX_SUMMARY_NAME_COUNT
        ? t('circles.memberTotal', {count: userIds.length})
        : formatLabels(userIds);
    }

    return {getName, getLabel, formatLabels, summarizeLabels};
  }, [memberships, ownUserId]);
}
