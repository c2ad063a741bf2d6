import type {ServerModule} from '../../core/serverModule';
import {sendMailJob} from './service';

export const mailModule: ServerModule = {queuedJobs: [sendMailJob]};
