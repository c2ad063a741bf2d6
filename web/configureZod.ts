import {config} from 'zod/v4/core';

// The content security policy forbids the Function constructor, with which zod compiles schemas.
config({jitless: true});
