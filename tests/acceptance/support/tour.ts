import { expect } from '@playwright/test';

import { MANAGER, SUPERVISOR } from './farm.ts';
import { operate } from './phone.ts';

/** A morning's picking by a colleague, so that no screen is looked at empty only. */
export async function pickAMorning(farm) {
  const binId = crypto.randomUUID();
  const bin = {
    id: binId,
    binNumber: 'B1',
    capacityKg: 400,
    status: 'full',
    openedAt: new Date().toISOString(),
  };
  // The last of them stays away.
  const bags = farm.pickers.slice(0, -1).flatMap(({ id }, place) =>
    Array.from({ length: 14 + ((place * 7) % 19) }, (_, index) => ({
      workerId: id,
      weightKg: 11 + ((place + index) % 40) / 10,
    })),
  );
  await farm.uploadFromColleague(bags.slice(0, 31), binId, [bin]);
  for (let from = 31; from < bags.length; from += 31) {
    const next = { ...bin, id: crypto.randomUUID(), binNumber: `B${from / 31 + 1}` };
    await farm.uploadFromColleague(bags.slice(from, from + 31), next.id, [next]);
  }
}

async function signingIn(phone, visit) {
  await phone.addFingerprintReader();
  await phone.open();
  await visit('sign-in', phone.button('Sign in'));
  await phone.typeCredentials(SUPERVISOR, 'a guess');
  await visit('sign-in-refused', phone.text('Wrong e-mail or password.'));
  await phone.signIn();
  await visit('instructions-first', phone.button('Turn on'));
  await phone.tap('Turn on');
  await visit('instructions', phone.buttonStarting('View').first());
  await phone
    .buttonStarting('Today')
    .or(phone.page.getByRole('button', { name: `${phone.say('Today')},` }))
    .click();
  await phone.tap('Next month');
  await visit('calendar', phone.text('Choose a date'));
  await phone.page.getByRole('dialog').getByRole('button', { name: / 20 / }).click();
  await visit('instructions-empty', phone.text('No instructions for this date'));
  await phone.page.getByRole('button', { name: / 20 / }).click();
  await phone.tap('Today');
}

async function settingUp(phone, farm, visit) {
  const { blockName, crop } = farm.instruction;
  await phone.tap('Check out {title}', { title: `${blockName} · ${crop}` });
  await visit('check-out', phone.button('Check out'));
  await phone.tap('Check out');
  await visit('recording-new', phone.button('Use the simulated scale'));
  await phone.openTab('Bags');
  await visit('bags-empty', phone.text('No bags yet'));
  await phone.openTab('Bins');
  await visit('bins-empty', phone.text('No bins yet'));
  await phone.tap('Scan bin number');
  await visit('bin-number', phone.field('Bin number'));
  await phone.tap('Close');
  await phone.tap('Open bin {number}', { number: 'A1' });
  await pickAMorning(farm);
  await phone.openTab('Pace');
  await phone.openTab('Record');

  await phone.tap('No scale paired');
  await visit('scale', phone.button('Search for scales'));
  await phone.tap('Search for scales');
  await visit('scale-search', phone.button('Search again'));
  await phone.buttonStarting('Simulated scale').click();
  await phone.tap('Load');
  await visit('scale-confirm', phone.button('Yes, it is the same'));
  await phone.tap('No, it differs');
  await visit('scale-unrecognised', phone.button('Share'));
  await phone.tap('Back');
  await phone.tap('Use the simulated scale');
}

async function recording(phone, farm, visit) {
  const [first, second, third, ...others] = farm.pickers;
  await phone.tap('Scan tag');
  await visit('recording-camera', phone.text('Show the tag'));
  await phone.tap('Enter number');
  await phone.field('Worker number').fill(first.workerNumber);
  await visit('enter-number', phone.button('Use this number'));
  await phone.field('Worker number').fill('98765');
  await phone.tap('Use this number');
  await visit('recording-not-found', phone.text('Worker not found'));
  await phone.tap('Manual weight');
  await phone.field('Weight in kg').fill('80');
  await phone.tap('Use this weight');
  await visit('manual-weight', phone.text('A bag may weigh 50 kg at most'));
  await phone.tap('Close');

  await phone.setSignal(false);
  await phone.weigh('12.40');
  await phone.scan(first.tagCode);
  await visit('recording', phone.button('Save'));
  await phone.tap('Save');
  await visit('recording-saved', phone.savedCard);
  await phone.scan(first.tagCode);
  await phone.tap('Save');
  await visit('question', phone.button('Yes, save it'));
  await phone.tap('Do not save');

  await phone.saveBag(others[0], '13.10');
  await phone.weigh('11.85');
  await phone.enterNumber(others[1].workerNumber);
  await visit('recording-next', phone.button('Save'));
  await phone.simulator.empty();
  phone.camera.show(second.tagCode);
  await phone.toggle('Hands-free').click();
  await visit('hands-free-waiting', phone.page.getByText(second.name));
  phone.camera.show(third.tagCode);
  await visit('whose-bag', phone.text('Whose bag is this?'));
  phone.camera.show(null);
  await phone.page.getByRole('dialog').getByRole('button', { name: second.name }).click();
  await phone.simulator.load('12.40');
  await expect(phone.savedCard).toContainText(second.name);
  await phone.simulator.empty();
  await visit('hands-free', phone.savedCard);
  await phone.toggle('Hands-free').click();
}

async function callingTheRoll(phone, farm, visit) {
  const [first] = farm.pickers;
  const choose = async ({ name, workerNumber }) => {
    await phone.field('Search by name or number').fill(workerNumber);
    await phone.page.getByRole('button', { name }).click();
    await expect(phone.button('Came late')).toBeVisible();
  };
  await phone.openTab('Roll call');
  await visit('roll-call-new', phone.button('Everybody is present'));
  await phone.tap('Everybody is present');
  await choose(farm.pickers.at(-1));
  await visit('roll-call-worker', phone.button('Absent'));
  await phone.tap('Absent');
  await choose(first);
  await phone.tap('Came late');
  await phone.tap('−{minutes} min', { minutes: 15 });
  await visit('roll-call-time', phone.page.getByRole('timer'));
  await phone.page.getByRole('dialog').getByRole('button').last().click();
  await phone.tap('Clear the search');
  await visit('roll-call', phone.button('Rain'));
  await phone.tap('Rain');
  await visit('roll-call-rain', phone.page.getByRole('timer'));
  await phone.tap('Close');
}

async function endingTheDay(phone, farm, visit) {
  await phone.openTab('Bags');
  await visit('bags', phone.field('Search by name or number'));
  await phone.page.getByRole('button', { name: farm.pickers[0].name }).click();
  await visit('bag-correction', phone.button('Void this bag'));
  await phone.tap('Void this bag');
  await visit('bag-void', phone.button('Keep it'));
  await phone.tap('Keep it');
  await phone.openTab('Bins');
  await visit('bins', phone.button('Change bin'));
  await phone.openTab('Pace');
  await visit(
    'pace',
    phone.page
      .getByRole('heading', { name: farm.teams[0].name })
      .or(phone.page.getByRole('group').first())
      .first(),
  );
  await phone.openTab('Hand in');
  await visit('hand-in-blocked', phone.page.getByText(phone.say('Hand-in needs signal.')));
  await phone.waiting(4).click();
  await visit('queue', phone.text('Pending').first());
  await phone.setSignal(true);
  await visit('queue-empty', phone.text('Nothing is waiting'));
  await phone.tap('Back');
  await visit('hand-in', phone.button('Confirm hand-in'));
  await phone.tap('Confirm hand-in');
  await visit('handed-in', phone.text('Handed in. You are done with this instruction.'));
  await phone.tap('Instructions');
  await phone.tap('Settings');
  await visit('settings', phone.button('Sign out'));
}

async function otherWaysIn(phone, farm, visit, locale) {
  await phone.page.goto(`${farm.origin}/app/sign-in-again`);
  await visit('unlock', phone.button('Use fingerprint or face'));
  const tab = operate({ ...phone, page: await phone.context.newPage() }, farm, locale);
  await tab.open();
  await visit('second-tab', tab.text('The app is open in another tab'));
  await tab.page.close();

  await phone.signIn(MANAGER);
  await phone.tap('Previous day');
  await phone.tap('Not now');
  await visit('manager-instructions', phone.text('Handed in').first());
  await phone.buttonStarting('View').first().click();
  await visit('manager-instruction', phone.text('Target per worker'));
  await phone.openTab('Totals');
  await visit(
    'manager-totals',
    phone.page.getByText(phone.say('Last synced {time}', { time: '' })),
  );

  await phone.page.evaluate(() => {
    const { padStart } = String.prototype;
    String.prototype.padStart = null;
    globalThis.mend = () => (String.prototype.padStart = padStart);
  });
  await phone.openTab('Instruction');
  await expect(phone.button('Carry on')).toBeVisible();
  await phone.page.evaluate(() => void globalThis.mend());
  await visit('error', phone.button('Carry on'));
  await phone.tap('Carry on');
  await expect(phone.button('Settings').or(phone.button('Instructions')).first()).toBeVisible();
}

/** Works through a whole day, and calls `look(name, page)` at every screen and sheet on the way. */
export async function tour(phone, farm, locale, look) {
  async function visit(name, landmark) {
    await expect(landmark, name).toBeVisible({ timeout: 20_000 });
    await look(name, landmark.page());
  }
  await signingIn(phone, visit);
  await settingUp(phone, farm, visit);
  await recording(phone, farm, visit);
  await callingTheRoll(phone, farm, visit);
  await endingTheDay(phone, farm, visit);
  await otherWaysIn(phone, farm, visit, locale);
}
