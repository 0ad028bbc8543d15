import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { DomainError } from '@standbook/domain';

import type { ChangeTopic, DatabaseReader, ObjectScope } from '../database';
import type { StoreContext } from './storeContext';

type LocalQuery = (
  reader: DatabaseReader,
  userId: string,
) => PromiseLike<unknown>;

const CHANGE_TOPICS = [
  'actualCost',
  'company',
  'conflict',
  'contract',
  'geoObject',
  'landUse',
  'licenceEvent',
  'member',
  'operation',
  'owner',
  'photo',
  'plantingPlan',
  'priceListItem',
  'region',
  'role',
  'syncState',
  'wmsLayer',
  'workflow',
] satisfies ChangeTopic[];

const runLocalQuery: BaseQueryFn<LocalQuery> = async (query, { extra }) => {
  const { user, services } = extra as StoreContext;
  // Screens can still query while they unmount after a sign-out.
  if (!user) {
    return { error: new DomainError('UNAUTHENTICATED') };
  }
  try {
    return {
      data: await user.database.read((reader) => query(reader, user.userId)),
    };
  } catch (error) {
    if (!(error instanceof DomainError)) {
      services.crashReporter.reportError(error);
    }
    return { error };
  }
};

/**
 * Queries on the device's database. An endpoint's `query` returns a function of
 * the reader, and `providesTags` lists the entities whose changes refresh it.
 */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: runLocalQuery,
  tagTypes: CHANGE_TOPICS,
  // Reading again is cheap, and cached viewports would hold whole regions.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** `providesTags` for a query of the objects in `scope`. */
export function provideScopeTags(
  _result: unknown,
  _error: unknown,
  { scope }: { scope: ObjectScope },
): ChangeTopic[] {
  return scope.workflowStatuses?.length
    ? ['geoObject', 'workflow']
    : ['geoObject'];
}
