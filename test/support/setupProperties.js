import { configureGlobal } from 'fast-check';

// For a longer search: PROPERTY_SEED=7 PROPERTY_RUNS=5000 npx jest property
configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 2027),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 150),
});
