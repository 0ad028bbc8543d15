import { DomainError } from '@standbook/domain';
import { getDocument, getMemberActor } from '../../../database';
import { localApi } from '../../../store';
import {
  loadLicenceOverview,
  type LicenceOverview,
} from './loadLicenceOverview';

export const { useGetLicenceOverviewQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getLicenceOverview: build.query<LicenceOverview, string>({
      query: (companyId) => async (reader, userId) => {
        const company = await getDocument(reader, 'company', companyId);
        const actor = await getMemberActor(reader, companyId, userId);
        if (!company || !actor) throw new DomainError('NOT_A_MEMBER');
        return loadLicenceOverview(reader, company, actor.role);
      },
      providesTags: [
        'company',
        'geoObject',
        'licenceEvent',
        'member',
        'region',
        'role',
        'syncState',
      ],
    }),
  }),
});
