import {groupInputSchema} from '@lendcrate/domain';
import * as z from 'zod';

/** The server validates timeZone, because a phone's own table can lack recent zone names. */
export const groupFormSchema = groupInputSchema.extend({timeZone: z.string()});
