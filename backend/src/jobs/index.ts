import { issueResetCodeJob } from '../auth/password.service';
import { licenceNoticeJob } from '../licence/licence-notices.service';
import { mailSignedCopyJob } from '../contracts/signed-copy.service';
import {
  expireImportJob,
  runImportJob,
  undoImportJob,
} from '../imports/import-jobs';
import { sendMailJob } from '../mail/mail.service';
import { deleteReportJob } from '../reports/report-delivery';
import { buildReportJob } from '../reports/reports.service';
import type { Job } from './job';

/** Every kind of job that the worker runs. */
export const JOBS: Job[] = [
  expireImportJob,
  runImportJob,
  undoImportJob,
  buildReportJob,
  deleteReportJob,
  issueResetCodeJob,
  licenceNoticeJob,
  sendMailJob,
  mailSignedCopyJob,
];
