import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/test';
import { TOURS } from '../tours';

// Axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe finds no serious or critical violation in ${tourName}`, async ({ app, page }) => {
    await runTour(app, async stateName => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
      expect.soft(findings, stateName).toEqual([]);
    });
  });
}
