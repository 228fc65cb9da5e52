import { expect, test } from 'vitest';

import { startRig } from './rig.ts';

async function importer() {
  const office = await (await startRig()).office();
  return {
    send: async (lines, apply = true) =>
      (
        await office.post('/workers/import', {
          file: Buffer.from(lines.join('\n')).toString('base64'),
          apply,
        })
      ).body,
    workers: async () => (await office.read('/workers')).workers,
    teams: async () => (await office.read('/workers')).teams.map(({ name }) => name),
  };
}

test('a preview changes nothing, the import does what it showed, and a repeat changes nothing', async () => {
  const { send, workers, teams } = await importer();
  const before = await workers();
  const lines = [
    'Number,Name,Team',
    '1,Thandiwe Dlamini,NORTH TEAM',
    '2,Sipho Nkosi-Smit,North team',
    '0500,Nuwe Plukker,Nuwe span',
  ];
  const preview = await send(lines, false);
  expect(preview).toMatchObject({
    applied: false,
    unchanged: 1,
    newTeams: ['Nuwe span'],
    changes: [
      {
        row: 3,
        workerNumber: '0002',
        before: { name: 'Sipho Nkosi' },
        after: { name: 'Sipho Nkosi-Smit' },
      },
      {
        row: 4,
        before: null,
        after: { name: 'Nuwe Plukker', team: 'Nuwe span', tagCode: '0500', active: true },
      },
    ],
  });
  expect(await workers()).toEqual(before);
  expect(await send(lines)).toEqual({ ...preview, applied: true });
  expect(await send(lines)).toMatchObject({ changes: [], unchanged: 3, newTeams: [] });
  expect([(await workers()).length, (await teams()).length]).toEqual([before.length + 1, 7]);
});

test('a column that the file lacks is left alone, and two workers can swap tags', async () => {
  const { send, workers } = await importer();
  const before = await workers();
  const [first, inactive] = [before[0], before.at(-1)];
  await send([
    'Number,Tag',
    `${first.workerNumber},${inactive.tagCode}`,
    `${inactive.workerNumber},${first.tagCode}`,
  ]);
  expect(await workers()).toEqual([
    { ...first, tagCode: inactive.tagCode },
    ...before.slice(1, -1),
    { ...inactive, tagCode: first.tagCode },
  ]);
});

test('one wrong row keeps all the others out, and their teams', async () => {
  const { send, workers, teams } = await importer();
  const before = await workers();
  const outcome = await send([
    'Number,Name,Team,Tag',
    '500,Nuwe Plukker,Nuwe span,',
    `501,Another,,${before[0].tagCode}`,
  ]);
  expect(outcome).toMatchObject({
    applied: false,
    faults: [{ code: 'tag_taken', rows: [3], value: before[0].name }],
  });
  expect([await workers(), (await teams()).length]).toEqual([before, 6]);
});
