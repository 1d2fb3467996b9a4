import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270108, numRuns: Number(process.env.PROPERTY_RUNS ?? 100) });
