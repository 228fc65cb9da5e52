import { AxeBuilder } from '@axe-core/playwright';

/** What axe rates serious or critical on the page as it stands. */
export async function seriousFaultsOn(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`);
}
