import { expect, jest, test } from '@jest/globals';

import { uploadInBackground } from '@/engine/running-device.ts';

import { phone } from '../../testing/phone.ts';
import './start-up';

jest.mock('@/engine/running-device.ts', () => ({
  uploadInBackground: require('@jest/globals').jest.fn(),
}));

test('the system is told whether its background upload worked', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  uploadInBackground
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('The store is locked.'));
  expect(await phone.system.runBackgroundTasks()).toEqual([1]);
  expect(await phone.system.runBackgroundTasks()).toEqual([2]);
});
