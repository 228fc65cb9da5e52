import type { SaveBlocker, Weighing } from '@harvest/field';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { ActivityIcon, BluetoothIcon, BluetoothOffIcon, CheckIcon, ClockIcon } from '@/ui/icons.ts';
import { TriangleAlertIcon, WeightIcon, type Icon } from '@/ui/icons.ts';
import type { Tone } from '@/ui/theme.ts';

export interface WeightState {
  label: MessageDescriptor;
  tone: Tone;
  icon: Icon;
}

const fault = (label: MessageDescriptor): WeightState => ({
  label,
  tone: 'bad',
  icon: TriangleAlertIcon,
});

export const WEIGHT_STATES: Record<Weighing['state'], WeightState> = {
  ready: { label: msg`Stable`, tone: 'good', icon: CheckIcon },
  moving: { label: msg`Moving`, tone: 'waiting', icon: ActivityIcon },
  empty: { label: msg`Scale empty`, tone: 'plain', icon: WeightIcon },
  waiting: { label: msg`Ready to weigh`, tone: 'plain', icon: WeightIcon },
  no_reading: { label: msg`No reading`, tone: 'waiting', icon: ClockIcon },
  no_scale: { label: msg`No scale`, tone: 'plain', icon: BluetoothIcon },
  disconnected: { label: msg`Scale disconnected`, tone: 'bad', icon: BluetoothOffIcon },
  negative: fault(msg`Below zero`),
  underload: fault(msg`Below zero`),
  too_heavy: fault(msg`Too heavy`),
  overload: fault(msg`Overload`),
  count: fault(msg`Counting pieces`),
  damaged: fault(msg`Damaged reading`),
  error: fault(msg`Scale error`),
};

const WEIGH_THE_BAG = msg`Put the bag on the scale`;
const ZERO_THE_SCALE = msg`Empty the scale and zero it`;
const ANOTHER_WORKER = msg`Try another tag or number`;

/** What a disabled Save says: the next thing to do. */
export const SAVE_BLOCKERS: Record<SaveBlocker, MessageDescriptor> = {
  not_permitted: msg`Your account may not record`,
  no_checkout: msg`Check the instruction out first`,
  handing_in: msg`Hand-in is under way`,
  no_bin: msg`Open a bin first`,
  no_worker: msg`Scan a tag or enter a number`,
  not_found: ANOTHER_WORKER,
  inactive: ANOTHER_WORKER,
  lapsed: msg`Scan a tag or enter a number`,
  several: msg`Choose whose bag it is`,
  no_scale: msg`Connect a scale`,
  disconnected: msg`Switch the scale on`,
  no_reading: msg`Waiting for the scale`,
  waiting: WEIGH_THE_BAG,
  empty: WEIGH_THE_BAG,
  moving: msg`Wait until the weight is stable`,
  negative: ZERO_THE_SCALE,
  underload: ZERO_THE_SCALE,
  too_heavy: msg`A bag may weigh 50 kg at most`,
  overload: msg`Take some weight off the scale`,
  count: msg`Set the scale to kilograms`,
  damaged: msg`Move closer to the scale`,
  error: msg`Look at the scale's display`,
  weigh_again: msg`Weigh the next bag`,
};
