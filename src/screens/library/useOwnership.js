import {useSession} from '../../context/session.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useRecord} from '../../hooks/useRecord.js';

/** Describes whose note or list `record` is. What is shared with a former circle is read-only until made private. */
export function useOwnership(record) {
  const {userId} = useSession();
  const circle = useRecord('circles', record.circleId);
  const {getName} = useMemberNames(record.circleId);
  const isOwn = record.userId === userId;
  return {
    circle,
    isOwn,
    isInFormerCircle: isOwn && Boolean(record.circleId) && !circle,
    authorName: isOwn ? null : getName(record.userId),
  };
}
