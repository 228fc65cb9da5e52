import { NOW_MS, startRig, TODAY } from './rig.ts';

export const PERIOD = `from=${TODAY}&to=${TODAY}`;
export const reason = 'Checked with the supervisor';
export const at = (minutes) => new Date(NOW_MS + minutes * 60_000).toISOString();

export async function inTheOffice(login) {
  const rig = await startRig();
  const [office, phone] = [await rig.office(), await rig.phone(login)];
  const matters = async () => (await office.read('/review')).matters;
  const decide = (chosen, accept) =>
    office.post('/review', { matterIds: chosen.map(({ matterId }) => matterId), accept, reason });
  return { rig, office, phone, matters, decide, url: `/instructions/${phone.instruction.id}` };
}
