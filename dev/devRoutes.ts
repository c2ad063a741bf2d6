import {join} from 'node:path';
import {parseInput} from '@lendcrate/domain';
import express, {Router} from 'express';
import * as z from 'zod';
import {handleError} from '../server/src/http/errorHandler';
import {createRequestLogger} from '../server/src/http/requestLog';
import type {Runtime} from '../server/src/startRuntime';
import {listDemoLogins} from './demo/logins';
import type {Mailbox} from './fakes/mailbox';
import type {RecordingPushGateway} from './fakes/recordingPushGateway';
import type {SettableClock} from './fakes/settableClock';
import {runJobsToCompletion, waitForIdleQueue} from './jobControl';

export interface DevTools {
  runtime: Runtime;
  clock: SettableClock;
  mailbox: Mailbox;
  pushGateway: RecordingPushGateway;
}

const mailQuerySchema = z.object({to: z.string().optional()});
const clockSchema = z.object({now: z.iso.datetime({offset: true})});

export function createDevRouter({
  runtime,
  clock,
  mailbox,
  pushGateway,
}: DevTools): Router {
  return Router()
    .use(createRequestLogger(runtime.context.logger))
    .use(express.static(join(import.meta.dirname, 'page')))
    .get('/mail', async (request, response) => {
      const {to} = parseInput(mailQuerySchema, request.query);
      await waitForIdleQueue(runtime);
      response.json({data: mailbox.listMails(to)});
    })
    .get('/push', (_request, response) => {
      response.json({data: pushGateway.pushes});
    })
    .get('/logins', async (_request, response) => {
      response.json({data: await listDemoLogins(runtime.context)});
    })
    .get('/clock', (_request, response) => {
      response.json({now: clock.now()});
    })
    .post('/clock', express.json(), async (request, response) => {
      clock.setTime(new Date(parseInput(clockSchema, request.body).now));
      await runJobsToCompletion(runtime);
      response.sendStatus(204);
    })
    .use(handleError);
}
