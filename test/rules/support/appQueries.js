import {listSources} from '../../../src/sync/sources.js';

/** Serves as the profile, a membership, a list and an album, so that `listSources` returns every kind of source. */
const DOCUMENT = {
  id: 'id',
  data: {circleId: 'id', boundCircleId: 'id', status: 'active', role: 'owner'},
};

const UNREAD_COUNT_QUERIES = [['circleId'], ['circleId', 'senderId']].map(equalityFields => ({
  name: 'countUnloadedMessages',
  collection: 'messages',
  equalityFields,
  orderFields: ['sentAt'],
  isDescending: true,
}));

function listSourceQueries({
  key,
  mode,
  collection,
  isCollectionGroup,
  field,
  filters = [],
  pageSize,
  olderPageField,
}) {
  const equalityFilters = filters.filter(([, operator]) => operator === '==');
  const rangeFields = filters.filter(([, operator]) => operator !== '==').map(([name]) => name);
  const query = {
    name: key,
    collection,
    isCollectionGroup,
    equalityFields: [field, ...equalityFilters.map(([name]) => name)],
  };
  const pageFields = pageSize ? ['updatedAt', olderPageField].filter(Boolean) : [];
  return [
    {...query, orderFields: mode === 'cursor' ? ['updatedAt', ...rangeFields] : rangeFields},
    ...pageFields.map(pageField => ({...query, orderFields: [pageField], isDescending: true})),
  ];
}

export function listAppQueries() {
  const sources = listSources({userId: 'id', replica: {listDocuments: () => [DOCUMENT]}});
  return [
    ...sources.filter(({mode}) => mode !== 'document').flatMap(listSourceQueries),
    ...UNREAD_COUNT_QUERIES,
  ];
}
