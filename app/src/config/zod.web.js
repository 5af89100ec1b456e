import { config } from 'zod';

// Before any schema is made, or zod tries `eval`, which the content policy forbids.
config({ jitless: true });
