import type { ObjectType } from '@standbook/domain';

import {
  countDueWorkflows,
  countWorkflows,
  listTargets,
  listWorkflows,
  type TargetList,
  type WorkflowFilter,
  type WorkflowList,
} from '../database';
import { localApi } from './localApi';

interface ListOptions {
  readableTypes: readonly ObjectType[];
  limit: number;
}

export const {
  useCountDueWorkflowsQuery,
  useCountWorkflowsQuery,
  useListTargetsQuery,
  useListWorkflowsQuery,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    listWorkflows: build.query<
      WorkflowList,
      ListOptions & { filter: WorkflowFilter }
    >({
      query:
        ({ filter, ...options }) =>
        (reader) =>
          listWorkflows(reader, filter, options),
      providesTags: ['workflow', 'geoObject'],
    }),
    countWorkflows: build.query<number, WorkflowFilter>({
      query: (filter) => (reader) => countWorkflows(reader, filter),
      providesTags: ['workflow'],
    }),
    countDueWorkflows: build.query<number, { regionId: string; today: string }>(
      {
        query:
          ({ regionId, today }) =>
          (reader) =>
            countDueWorkflows(reader, regionId, today),
        providesTags: ['workflow'],
      },
    ),
    listTargets: build.query<
      TargetList,
      ListOptions & { objectIds: readonly string[] }
    >({
      query:
        ({ objectIds, ...options }) =>
        (reader) =>
          listTargets(reader, objectIds, options),
      providesTags: ['geoObject'],
    }),
  }),
});
