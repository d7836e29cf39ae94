import fc from 'fast-check';

// A fixed seed makes failures reproducible; PROPERTY_SEED explores other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
