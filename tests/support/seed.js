// Property tests are seeded, so a failure repeats. `SEED=7 npm run test:unit` tries other cases.

import * as fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 1) });
