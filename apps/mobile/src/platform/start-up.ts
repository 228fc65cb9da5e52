// What a phone must be told before the first screen, and when it wakes the app with no screen.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';

import { uploadInBackground } from '@/engine/running-device.ts';

import { reportError } from './report-error.ts';

const UPLOAD_TASK = 'upload-bags';
/** The shortest that Android allows. Both systems run the task when it suits them. */
const UPLOAD_EVERY_MINUTES = 15;

defineTask(UPLOAD_TASK, async () => {
  try {
    await uploadInBackground();
    return BackgroundTaskResult.Success;
  } catch (error) {
    reportError(error);
    return BackgroundTaskResult.Failed;
  }
});

registerTaskAsync(UPLOAD_TASK, { minimumInterval: UPLOAD_EVERY_MINUTES }).catch(reportError);
preventAutoHideAsync().catch(reportError);
