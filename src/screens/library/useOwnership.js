import {useSession} from '../../context/session.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useRecord} from '../../hooks/useRecord.js';

/**
 * Describes whose note, list or album `record` is. One that a former circle can see is read-only until made private.
 * `isInFormerCircle` is also true until its circle has synced, because the editors need the circle to show the audience.
 */
export function useOwnership(record) {
  const {userId} = useSession();
  const circle = useRecord('circles', record.circleId);
  const {getName} = useMemberNames(record.circleId);
  const ownerId = record.userId ?? record.ownerId;
  const isOwn = ownerId === userId;
  return {
    circle,
    isOwn,
    isInFormerCircle: isOwn && Boolean(record.circleId) && !circle,
    authorName: isOwn ? null : getName(ownerId),
  };
}
