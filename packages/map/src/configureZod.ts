// The content security policy forbids `eval`, which zod probes for when it
// creates a schema. Import this module before any module that has a schema.
import { config } from 'zod';

config({ jitless: true });
