import { setTimeout } from 'node:timers/promises';

/** Uploads from several phones without pause, through any failure, until the result is called. */
export function uploadWithoutPause({ upload }, phones = 4) {
  let isStopped = false;
  const lanes = Array.from({ length: phones }, async () => {
    while (!isStopped) await upload(50).catch(() => setTimeout(30));
  });
  return () => {
    isStopped = true;
    return Promise.all(lanes);
  };
}

/** Waits until some more bags have been acknowledged. */
export async function untilMoreBags({ acknowledged }) {
  const { length } = acknowledged;
  while (acknowledged.length === length) await setTimeout(5);
}
