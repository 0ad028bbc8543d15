import { licenceSnapshotSchema } from '@standbook/domain';
import { companyParamsDto } from '../http/common.dto';
import { defineRoute } from '../http/route';
import { getLicenceSnapshot } from './licence-snapshot.service';

export const LICENCE_ROUTES = [
  defineRoute(
    {
      method: 'get',
      path: '/companies/{companyId}/licence',
      operationId: 'getLicence',
      summary:
        'Get the active area by region, and the changes since the last invoice',
      params: companyParamsDto,
      response: {
        status: 200,
        description:
          'Totals cover all objects; changes only those that the role may read',
        schema: licenceSnapshotSchema.meta({ id: 'LicenceSnapshot' }),
      },
      errors: ['NOT_A_MEMBER'],
    },
    ({ context, session, params }) =>
      getLicenceSnapshot(context, session.user.id, params.companyId),
  ),
];
