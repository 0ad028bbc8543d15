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

/** These can run for minutes. They have a worker of their own, so that they delay no mail. */
export const BULK_JOBS: Job[] = [runImportJob, undoImportJob, buildReportJob];

export const JOBS: Job[] = [
  expireImportJob,
  deleteReportJob,
  issueResetCodeJob,
  licenceNoticeJob,
  sendMailJob,
  mailSignedCopyJob,
];
