// A worker thread does not inherit its parent's TypeScript loader, so this starts it when the server runs from source.
import { register } from 'tsx/esm/api';

register();
await import('./threadJobs');
