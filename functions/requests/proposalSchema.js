import {object} from 'yup';
import {idSchema} from '../shared/fieldSchemas.js';
import {proposalFields} from '../shared/requests.js';

/** The part before the last underscore is the request's ID, which makes proposal IDs unique across requests. */
function hasRequestIdPrefix(proposalId, {from}) {
  const {requestId} = from.at(-1).value;
  return proposalId?.match(/^(.+)_[^_]+$/)?.[1] === requestId;
}

/** A new proposal, as a field of a callable's input that also has `requestId`. */
export const proposalSchema = object({
  id: idSchema.test('requestIdPrefix', hasRequestIdPrefix),
  ...proposalFields,
})
  .default(undefined)
  .required();
