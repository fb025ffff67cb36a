import express, { Router, type ErrorRequestHandler } from 'express';
import { callControl } from './callControl';
import type { Controls } from './createControls';

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(500).json({ error: error.message });
};

/** `POST /control/<path>` takes a JSON array of arguments and answers `{ result }` or `{ error }`. */
export function createControlRouter(controls: Controls): Router {
  return Router()
    .post('/control/:path', express.json(), async (request, response) => {
      response.json({ result: await callControl(controls, request.params.path, request.body) });
    })
    .get('/letters/:id.pdf', (request, response) => {
      const pdf = controls.pingen.getLetterPdf(request.params.id);
      if (pdf) response.type('pdf').send(pdf);
      else response.sendStatus(404);
    })
    .use(sendError);
}
