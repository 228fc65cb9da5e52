import type { Characteristic, NearbyDevice } from './transport.ts';

const sig = (id: string): string => `0000${id}-0000-1000-8000-00805f9b34fb`;

export const WEIGHT_MEASUREMENT = { serviceId: sig('181d'), id: sig('2a9d') };
export const HM10 = { serviceId: sig('ffe0'), id: sig('ffe1') };

/** Nordic UART, Microchip, HM-10, FFF0 and the Weight Scale Service. */
export const SCALE_SERVICE_IDS = [
  '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  '49535343-fe7d-4ae5-8fa9-9fafd205e455',
  HM10.serviceId,
  sig('fff0'),
  WEIGHT_MEASUREMENT.serviceId,
];

/** The characteristics by which those carriers usually take commands. */
const USUAL_INPUTS = ['6e400002', '49535343-8841', '0000ffe1', '0000fff2'];

/** Bluetooth's own services, such as the battery's, and those that update firmware. */
const NEVER_A_SCALE = /^(000018|0000fe59|00001530|f000ffc0|1d14d6ee|8d53dc1d)/;

/** One way of writing to a scale. */
export interface Input {
  to: Characteristic;
  withResponse: boolean;
}

/** Whether two descriptions are of one characteristic. */
export function isSame(
  a: Pick<Characteristic, 'serviceId' | 'id'>,
  b: Pick<Characteristic, 'serviceId' | 'id'>,
): boolean {
  return a.serviceId === b.serviceId && a.id === b.id;
}

/** Whether a device advertises a known carrier, or has a name like a scale's. */
export function isLikelyScale({ name, serviceIds }: NearbyDevice): boolean {
  const hasCarrier = serviceIds.some((id) => SCALE_SERVICE_IDS.includes(id));
  return hasCarrier || /scale|skaal|weigh|balance|xk31|ohaus|kern|radwag|hmsoft/i.test(name ?? '');
}

/** Every characteristic on which weights might come, known carrier or not. */
export function outputsOf(characteristics: Characteristic[]): Characteristic[] {
  return characteristics.filter(
    (each) =>
      each.notifies && (isSame(each, WEIGHT_MEASUREMENT) || !NEVER_A_SCALE.test(each.serviceId)),
  );
}

/** The ways in which a silent scale might be asked, likeliest first. */
export function inputsOf(characteristics: Characteristic[]): Input[] {
  const services = outputsOf(characteristics).map((output) => output.serviceId);
  const writable = characteristics.filter(
    (each) =>
      (each.writesWithResponse || each.writesWithoutResponse) &&
      services.includes(each.serviceId) &&
      !NEVER_A_SCALE.test(each.serviceId),
  );
  // A carrier's other characteristics can be its settings, which a command must not land in.
  const usual = writable.filter((each) => USUAL_INPUTS.some((start) => each.id.startsWith(start)));
  return (usual.length > 0 ? usual : writable).flatMap((to) => [
    ...(to.writesWithoutResponse ? [{ to, withResponse: false }] : []),
    ...(to.writesWithResponse ? [{ to, withResponse: true }] : []),
  ]);
}
