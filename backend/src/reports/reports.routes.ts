import { reportRequestSchema, type Language } from '@standbook/domain';
import type { Response } from 'express';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { companyParamsDto } from '../http/common.dto';
import { definePublicRoute, defineRoute } from '../http/route';
import { renderMail } from '../mail/mail-layout';
import { fileDto } from '../media/dto/media.dto';
import { WORKBOOK_CONTENT_TYPE } from './report-delivery';
import { REPORT_TEXTS } from './report-texts';
import { findReportDownload, requestReport } from './reports.service';

function sendExpiredPage(response: Response, language: Language): void {
  const { heading, message } = REPORT_TEXTS[language].expiredLink;
  const { html } = renderMail(
    { subject: heading, heading, paragraphs: [message] },
    language,
  );
  response.status(410).type('html').send(html);
}

export const REPORT_ROUTES = [
  defineRoute(
    {
      method: 'post',
      path: '/companies/{companyId}/reports',
      operationId: 'requestReport',
      summary: 'Mail the user an Excel report of what their role may read',
      params: companyParamsDto,
      body: reportRequestSchema.meta({ id: 'ReportRequest' }),
      isRateLimited: true,
      response: { status: 204, description: 'The report is queued' },
      errors: ['NOT_A_MEMBER', 'NOT_FOUND'],
    },
    ({ context, session, params, body }) =>
      requestReport(context, session.user, { ...body, ...params }),
  ),
  definePublicRoute(
    {
      method: 'get',
      path: '/reports/{token}',
      operationId: 'downloadReport',
      summary:
        'Get a report that was too large to attach; an invalid link gets an HTML page with status 410',
      params: z.object({ token: z.string() }),
      response: {
        status: 200,
        description: 'The workbook',
        schema: fileDto,
        contentType: WORKBOOK_CONTENT_TYPE,
      },
    },
    async ({ context, params }) => {
      const download = await findReportDownload(context, params.token);
      if (!download.isAvailable) {
        return (response) =>
          sendExpiredPage(response, download.language ?? 'en');
      }
      return (response) => {
        response.attachment(download.fileName).set('Cache-Control', 'no-store');
        return pipeline(createReadStream(download.filePath), response);
      };
    },
  ),
];
