import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import { at, inTheOffice, PERIOD } from './in-the-office.ts';
import { TODAY } from './rig.ts';

describe('watching', () => {
  test("Today has each instruction's pace and phones, the curve against the target, and the places", async () => {
    const { office, phone } = await inTheOffice();
    await phone.upload([
      phone.bag({ weightKg: 40, recordedAt: at(-100) }),
      phone.bag({ weightKg: 20, recordedAt: at(500) }),
      phone.bag({ deleted: true }),
    ]);
    const { instructions, curve, places } = await office.read(`/today?date=${TODAY}`);
    expect(instructions[0]).toMatchObject({
      workers: 6,
      picked: { bags: 2, kg: 60 },
      targetKg: 2400,
      checkouts: [{ lastHeardAt: at(0) }],
    });
    expect(instructions[0].expectedKg).toBeCloseTo((2400 * 2) / 9);
    const picked = (time) => curve.find((point) => point.time === time).pickedKg;
    expect(['07:00', '07:15', '07:30', '09:00', '09:15'].map(picked)).toEqual([0, 0, 40, 60, null]);
    expect(curve.at(-1)).toEqual({
      atMs: Date.parse('2027-01-06T14:00:00Z'),
      time: '16:00',
      pickedKg: null,
      targetKg: 6 * (400 + 450 + 320),
    });
    expect(places).toEqual([
      { instructionId: phone.instruction.id, lat: -33.93, lon: 18.86, bags: 2 },
    ]);
  });

  test('a report sums alike by worker, team, block and day, and is complete only once every phone has handed in', async () => {
    const { rig, office, phone } = await inTheOffice();
    const other = await rig.phone('supervisor2', { index: 1 });
    const bags = [
      phone.bag({ weightKg: 49 }),
      phone.bag({ weightKg: 15, workerId: phone.pickers[3].id }),
    ];
    const theirs = [other.bag({ weightKg: 8.1, workerId: phone.pickers[0].id })];
    await phone.upload(bags);
    await other.upload(theirs);
    await phone.handIn(bags);
    const report = (by) => office.read(`/report?${PERIOD}&by=${by}`);
    const sums = async (by) =>
      (await report(by)).rows.map(({ label, days, kg, tonsPerHectare }) => [
        label,
        days,
        kg,
        tonsPerHectare,
      ]);
    expect(await sums('worker')).toEqual([
      [phone.pickers[0].name, 1, 57.1, null],
      [phone.pickers[3].name, 1, 15, null],
    ]);
    expect(await sums('team')).toEqual([
      ['', 1, 8.1, null],
      ['North team', 1, 49, null],
      ['South team', 1, 15, null],
    ]);
    expect(await sums('block')).toEqual([
      ['Block 7', 1, 64, 0.01],
      ['Block 9', 1, 8.1, 0],
    ]);
    expect(await report('day')).toMatchObject({
      total: { bags: 3, kg: 72.1 },
      outstanding: { phones: [{ supervisorName: 'Nandi Sithole', blockName: 'Block 9' }] },
    });
    await other.handIn(theirs);
    expect((await report('day')).outstanding).toEqual({ phones: [], heldBags: 0 });
  });

  test('in exports numbers are numbers, worker numbers keep their zeros, and a name like a formula stays text', async () => {
    const { office, phone } = await inTheOffice();
    const { id, workerNumber, teamId } = phone.pickers[0];
    await office.put(`/workers/${id}`, {
      workerNumber,
      teamId,
      active: true,
      name: '=SUM(1;2), "Zoë"',
    });
    const bag = phone.bag();
    await phone.upload([bag]);
    const exported = async (by, format) =>
      (await office.get(`/export?${PERIOD}&by=${by}&format=${format}&locale=en`)).reply;

    const comma = await exported('worker', 'comma');
    expect(comma.body).toBe(
      `\ufeffWorker number,Name,Days,Bags,kg\r\n0001,"'=SUM(1;2), ""Zoë""",1,1,12.4\r\n`,
    );
    expect(comma.headers['content-disposition']).toContain('incomplete.csv');
    const [, row] = Papa.parse((await exported('bag', 'semicolon')).body, { delimiter: ';' }).data;
    expect(row.slice(2)).toEqual([
      TODAY,
      `${TODAY} 09:00:00`,
      'Block 7',
      'A1',
      '12,4',
      '0',
      'counted',
      'scale',
      'Petro Jacobs',
      '-33,93',
      '18,86',
      bag.id,
    ]);

    const [{ data }, notes] = await readWorkbook((await exported('bag', 'xlsx')).rawPayload);
    expect(data[1].slice(0, 7)).toEqual([
      '0001',
      '=SUM(1;2), "Zoë"',
      new Date(TODAY),
      new Date(`${TODAY}T09:00:00Z`),
      'Block 7',
      'A1',
      12.4,
    ]);
    expect(notes.data.flat()).toContain(`Not handed in: Petro Jacobs, Block 7, ${TODAY}`);
  });

  test.each(['#N/A', '<b>&amp;', '12'])(
    'a worker named %s keeps that name in a workbook',
    async (name) => {
      const { office, phone } = await inTheOffice();
      const { id, workerNumber, teamId } = phone.pickers[0];
      await office.put(`/workers/${id}`, { workerNumber, teamId, active: true, name });
      await phone.upload([phone.bag()]);
      const { reply } = await office.get(`/export?${PERIOD}&by=worker&format=xlsx&locale=en`);
      expect((await readWorkbook(reply.rawPayload))[0].data[1]).toEqual(['0001', name, 1, 1, 12.4]);
    },
  );

  test('a workbook escapes what XML forbids, and what looks like an escape', async () => {
    const { office, phone } = await inTheOffice();
    await phone.upload([phone.bag()], [{ ...phone.bin, binNumber: 'K\uffff_x0041_' }]);
    const { reply } = await office.get(`/export?${PERIOD}&by=bag&format=xlsx&locale=en`);
    const texts = strFromU8(unzipSync(reply.rawPayload)['xl/sharedStrings.xml']);
    expect(texts).toContain('>K_xFFFF__x005F_x0041_<');
  });

  test('a bin is found by its number in any form, and has a ticket', async () => {
    const { office, phone, url } = await inTheOffice();
    await phone.upload([phone.bag()], [{ ...phone.bin, binNumber: '00k/17' }]);
    expect(await office.read('/bins?date=2020-01-01&number=K%2F17')).toMatchObject([
      { date: TODAY, blockName: 'Block 7', kg: 12.4 },
    ]);
    const { reply } = await office.get(`${url}/bins/${phone.bin.id}/ticket?locale=af`);
    expect([reply.body.slice(0, 5), reply.headers['content-disposition']]).toEqual([
      '%PDF-',
      `attachment; filename="bin-00k_17-${TODAY}.pdf"`,
    ]);
  });
});
