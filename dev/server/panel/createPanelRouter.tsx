import express, { Router } from 'express';
import { renderToStaticMarkup } from 'react-dom/server';
import * as v from 'valibot';
import { getServiceUrl, type StackAddress } from '../../shared/stackAddresses';
import { callControl } from '../callControl';
import type { Controls } from '../createControls';
import type { DevClock } from '../devClock';
import { ControlPanel } from './ControlPanel';

/** A field that is not JSON, such as the value of a date input, is a string argument. */
const argumentSchema = v.union([v.pipe(v.string(), v.parseJson()), v.string()]);

export function createPanelRouter(address: StackAddress, clock: DevClock, controls: Controls) {
  return Router()
    .use('/panel', express.static(`${__dirname}/static`))
    .get('/', ({ query }, response) => {
      const panel = (
        <ControlPanel
          controls={controls}
          now={clock.getNow()}
          previewUrl={getServiceUrl(address, 'browserMetro')}
          errorMessage={typeof query.error === 'string' ? query.error : null}
        />
      );
      response
        .set('Cache-Control', 'no-store')
        .send(`<!doctype html>${renderToStaticMarkup(panel)}`);
    })
    .post('/panel/:path', express.urlencoded(), async (request, response) => {
      try {
        const args = v.parse(v.array(argumentSchema), [request.body?.argument ?? []].flat());
        await callControl(controls, request.params.path, args);
        response.redirect(303, '/');
      } catch (error) {
        response.redirect(303, `/?error=${encodeURIComponent((error as Error).message)}`);
      }
    });
}
