import { issueResetCodeJob } from '../auth/password.service';
import { sendMailJob } from '../mail/mail.service';
import type { Job } from './job';

/** Every kind of job that the worker runs. */
export const JOBS: Job[] = [issueResetCodeJob, sendMailJob];
