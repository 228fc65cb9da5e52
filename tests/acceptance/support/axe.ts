import axe from 'axe-core';

/** What axe rates serious or critical on the page as it stands. */
export async function seriousFaultsOn(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  // Describing every element that passes would take longer than testing them.
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`);
}
