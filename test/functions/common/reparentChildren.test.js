import {
  readDocument,
  readDocumentsWhere,
  updateDocument,
} from '../../../dev/factories/documents.js';
import {seedList} from '../../../dev/factories/lists.js';
import {WRITE_PAGE_SIZE} from '../../../functions/common/pagedWrites.js';
import {reparentOtherMembersChildren} from '../../../functions/common/reparentChildren.js';
import {getSharingFields} from '../../../functions/shared/collections.js';
import {seedThreeMemberCircle} from '../../helpers/circleCallables.js';
import {crashAfterTransactions} from '../../helpers/transactionFailures.js';

/** Moves the first page of Jonas's items out of Maya's list, which leaves one item for `resumeMove`. */
async function startInterruptedMove() {
  const {circle, maya, jonas} = await seedThreeMemberCircle();
  const items = Array(WRITE_PAGE_SIZE + 1).fill({author: jonas});
  const {id} = await seedList({owner: maya, circle, items});
  const list = await readDocument(`lists/${id}`);
  const resumeMove = () => reparentOtherMembersChildren('lists', list);
  await crashAfterTransactions(1, resumeMove);
  const [destination] = await readDocumentsWhere('lists', 'userId', jonas.id);
  return {circle, destination, resumeMove};
}

test('a resumed move continues in the same private list', async () => {
  const {destination, resumeMove} = await startInterruptedMove();

  await resumeMove();

  const items = await readDocumentsWhere('listItems', 'listId', destination.id);
  expect(items).toHaveLength(WRITE_PAGE_SIZE + 1);
});

test('a resumed move adds nothing to a list that has been shared meanwhile', async () => {
  const {circle, destination, resumeMove} = await startInterruptedMove();
  await updateDocument(`lists/${destination.id}`, getSharingFields(circle.id));

  await resumeMove();

  const items = await readDocumentsWhere('listItems', 'listId', destination.id);
  expect(items).toHaveLength(WRITE_PAGE_SIZE);
});
