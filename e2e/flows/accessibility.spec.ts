import { AxeBuilder } from '@axe-core/playwright';

import { CAPTURE_SEQUENCES } from '../captureSequences';
import { expect, test } from '../support/test';

// Axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [sequenceName, runSequence] of Object.entries(CAPTURE_SEQUENCES)) {
  test(`axe finds no serious or critical violation in ${sequenceName}`, async ({ app, page }) => {
    await runSequence(app, async stateName => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
      expect.soft(findings, stateName).toEqual([]);
    });
  });
}
