import { TERMS } from '@standbook/domain';
import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { contracts } from './contracts';
import { drawing } from './drawing';
import { errors } from './errors';
import { exportTexts } from './export';
import { fellingSites } from './fellingSites';
import { faq } from './faq';
import { help } from './help';
import { licence } from './licence';
import { menu } from './menu';
import { map } from './map';
import { members } from './members';
import { objects } from './objects';
import { sync } from './sync';
import { settings } from './settings';
import { shell } from './shell';
import { imports } from './imports';
import { history } from './history';
import { parcels } from './parcels';
import { pdf } from './pdf';
import { photos } from './photos';
import { planting } from './planting';
import { reports } from './reports';
import { table } from './table';
import { validation } from './validation';
import { wms } from './wms';
import { workflows } from './workflows';

export const en = {
  account,
  auth,
  common,
  contracts,
  drawing,
  errors,
  export: exportTexts,
  fellingSites,
  terms: TERMS.en,
  faq,
  help,
  licence,
  menu,
  map,
  members,
  objects,
  sync,
  settings,
  shell,
  history,
  imports,
  parcels,
  pdf,
  photos,
  planting,
  reports,
  table,
  validation,
  wms,
  workflows,
};
