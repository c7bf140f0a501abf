import { test } from './support/serverFixtures';
import { generateScenario } from './sync/generateScenario';
import { Simulation } from './sync/Simulation';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const END_SEED = FIRST_SEED + SEED_COUNT;

// Each test starts its own server and database.
const SEEDS_PER_TEST = 20;

for (let startSeed = FIRST_SEED; startSeed < END_SEED; startSeed += SEEDS_PER_TEST) {
  const endSeed = Math.min(startSeed + SEEDS_PER_TEST, END_SEED);

  test(`three devices converge and lose nothing, seeds ${startSeed} to ${endSeed - 1}`, async ({ api }) => {
    test.slow();
    for (let seed = startSeed; seed < endSeed; seed++) {
      await test.step(`seed ${seed}`, async () => {
        const session = await api.seedAccount({ email: `seed${seed}@example.com`, plan: 'monthly' });
        await new Simulation({ apiUrl: api.getUrl(), session }).runScenario(generateScenario(seed));
      });
    }
  });
}
