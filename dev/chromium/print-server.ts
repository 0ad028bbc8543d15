import express from 'express';
import { chromium } from 'playwright-core';
import {
  startHttpServer,
  type RunningHttpServer,
} from '../network/http-server';
import { getLaunchOptions } from './launch-options';
import { renderPdf } from './render-pdf';

/** Answers a POST of HTML with its PDF, for the preview's printer stand-in. */
export function startPrintServer(
  previewUrl: string,
): Promise<RunningHttpServer> {
  const app = express();
  app.use((_request, response, next) => {
    response.set('Access-Control-Allow-Origin', previewUrl);
    next();
  });
  app.post('/', express.text({ limit: '100mb' }), async (request, response) => {
    const browser = await chromium.launch(getLaunchOptions());
    try {
      response.type('pdf').send(await renderPdf(browser, String(request.body)));
    } finally {
      await browser.close();
    }
  });
  return startHttpServer(app);
}
