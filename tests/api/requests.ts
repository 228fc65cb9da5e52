import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { NOW_MS, TODAY } from './rig.ts';

const HOSTILE = fc.constantFrom(
  ...['', ' ', '\0', 'a\0b', '\ud800', "'; drop table bags; --", '__proto__', 'x'.repeat(5000)],
  ...[
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '2027-01-06T24:00:00Z',
    '0000-01-01T00:00:00+23:59',
  ],
  ...[null, true, 0, -1, 0.001, 2 ** 31, 2 ** 53, 1e308, -1e308, [], {}, [[[]]]],
);

/** A farm's own things, by the names of the fields and addresses that take them. */
export async function thingsOf(phone, office) {
  const bag = phone.bag();
  await phone.upload([bag, phone.bag({ weightKg: 60 })]);
  const { workers, teams } = await office.read('/workers');
  const [worker, team] = [workers[0].id, teams[0].id];
  const { instruction, checkout, bin, session } = phone;
  const [block] = await office.read('/blocks');
  const [{ matterId }] = (await office.read('/review')).matters;
  return {
    ...{ instructions: instruction.id, checkouts: checkout.id, bags: bag.id, bins: bin.id },
    ...{ workers: worker, teams: team, blocks: block.id, accounts: session.user.id },
    ...{ instructionId: instruction.id, instruction_id: instruction.id, checkoutId: checkout.id },
    ...{
      workerId: worker,
      intoId: worker,
      ids: worker,
      teamId: team,
      teamIds: team,
      binId: bin.id,
    },
    ...{ blockId: block.id, userId: session.user.id, matterIds: matterId, replaces: bag.id },
    ...{ deviceId: checkout.deviceId, workerIds: worker, instructionIds: instruction.id },
  };
}

function textFor({ format, pattern, minLength = 1 }, name) {
  if (format === 'date' || ['date', 'from', 'to'].includes(name)) return fc.constant(TODAY);
  if (format === 'date-time') return fc.constant(new Date(NOW_MS).toISOString());
  if (format === 'uuid') return fc.uuid();
  if (name === 'email') return fc.uuid().map((id) => `${id}@farm.example`);
  if (name.startsWith('workday')) return fc.constant(name === 'workdayEnd' ? '16:00' : '07:00');
  if (pattern !== undefined) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ unit: 'grapheme-ascii', minLength, maxLength: minLength + 8 });
}

/** Values that fit a JSON schema and name real things. With `spoil`, any part may be anything else. */
function valuesOf(schema, name, options) {
  const part = (inner, innerName = name) => valuesOf(inner, innerName, options);
  function fitting() {
    const { type, anyOf, properties = {}, required = [], minimum = -100, maximum = 100 } = schema;
    if (anyOf) return part(anyOf[0]);
    if (schema.enum || 'const' in schema)
      return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (type === 'array') return fc.array(part(schema.items), { minLength: 1, maxLength: 2 });
    if (type === 'boolean') return fc.boolean();
    if (type === 'number' || type === 'integer')
      return fc.integer({ min: Math.ceil(Math.max(minimum, 0)), max: Math.min(maximum, 40) });
    if (type !== 'object')
      return name in options.things ? fc.constant(options.things[name]) : textFor(schema, name);
    const fields = Object.entries(properties).map(([key, inner]) => [key, part(inner, key)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
  }
  return options.spoil
    ? fc.oneof({ weight: 20, arbitrary: fitting() }, { weight: 1, arbitrary: HOSTILE })
    : fitting();
}

const escaped = (value) => encodeURIComponent(String(value).toWellFormed());

/** Every route that the server describes, each with the means to make up requests for it. */
export async function describedRoutes(rig) {
  const { paths } = (await rig.anybody.get('/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
      name: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      async sample(numRuns, options) {
        const inAddress = parameters.map(({ name, schema, in: place }) => {
          const owner = place === 'path' && new RegExp(`(\\w+)/\\{${name}\\}`).exec(path)[1];
          return valuesOf(schema, owner || name, options);
        });
        const schema = requestBody?.content['application/json'].schema;
        const body = schema ? valuesOf(schema, '', options) : fc.constant(undefined);
        const requests = (await fc.sample(fc.tuple(body, ...inAddress), { numRuns, seed: 6 })).map(
          ([json, ...values]) => {
            let url = `${path}?`;
            for (const [index, { name, in: place }] of parameters.entries()) {
              const value = escaped(values[index]);
              url =
                place === 'path'
                  ? url.replace(`{${name}}`, value || randomUUID())
                  : `${url}&${name}=${value}`;
            }
            return { method: method.toUpperCase(), url, payload: JSON.stringify(json) };
          },
        );
        // A read that is made again tests nothing new, and some of them print a PDF.
        return method === 'get'
          ? [...new Map(requests.map((request) => [request.url, request])).values()]
          : requests;
      },
    })),
  );
}

/** Sends a made-up request with somebody's headers. */
export function sendAs(rig, headers, { method, url, payload }) {
  const type = payload === undefined ? {} : { 'content-type': 'application/json' };
  return rig.send(method, url, payload, { origin: 'http://localhost', ...headers, ...type });
}
