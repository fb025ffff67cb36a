import type { Browser } from '@playwright/test';
import cors from 'cors';
import express, { Router } from 'express';
import { printHtmlToPdf } from '../chromium/printHtmlToPdf';
import type { DevClock } from './devClock';
import { pdfJsDirectory } from './pdfJsDirectory';

/** What the dev entries of the app request: the clock, PDF printing and pdf.js. */
export function createPreviewRouter(clock: DevClock, browser: Browser, previewPort: number) {
  const allowPreview = cors({ origin: new RegExp(`:${previewPort}$`) });
  return Router()
    .get('/clock', allowPreview, (_request, response) => {
      response.set('Cache-Control', 'no-store').json({ offsetMs: clock.getOffsetMs() });
    })
    .post('/pdf', allowPreview, express.text({ limit: '20mb' }), async (request, response) => {
      response.type('pdf').send(Buffer.from(await printHtmlToPdf(browser, request.body)));
    })
    .use('/pdfjs', allowPreview, express.static(pdfJsDirectory));
}
