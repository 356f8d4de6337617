import {array, object} from 'yup';
import {idSchema, titleSchema} from '../../../functions/shared/fieldSchemas.js';
import {getProposalExpiryMs, proposalFields} from '../../../functions/shared/requests.js';

const futureStartSchema = proposalFields.start.test(
  'future',
  'validation.startInPast',
  (_, {parent}) => getProposalExpiryMs(parent) > Date.now(),
);

export const requestFormSchema = object({
  ...proposalFields,
  start: futureStartSchema,
  circleId: idSchema,
  title: titleSchema,
  inviteeIds: array(idSchema).min(1, 'validation.inviteeRequired'),
});

/** Returns the schema of a proposal that replaces `currentProposal`, from which it must differ in time or place. */
export function createReplacementSchema(currentProposal) {
  const isDifferent = proposal =>
    ['start', 'end', 'place', 'lat', 'lng'].some(
      field => proposal[field] !== (currentProposal[field] ?? null),
    );
  return object({
    ...proposalFields,
    start: futureStartSchema.test('changed', 'validation.proposalUnchanged', (_, {parent}) =>
      isDifferent(parent),
    ),
  });
}
