import { expect, onTestFinished, test, vi } from 'vitest';

import { groupCommits } from './group-commit.ts';

function doubling() {
  const groups = [];
  const commit = groupCommits(async (jobs) => {
    groups.push(jobs);
    if (jobs.includes(13)) throw new Error('Unlucky');
    if (jobs.includes(0)) await new Promise(() => undefined);
    return jobs.map((job) => job * 2);
  });
  return { groups, commit };
}

test('jobs under one key are committed eight at a time, and each gets its own answer', async () => {
  const { groups, commit } = doubling();
  const answers = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((job) => commit('apples', job));
  answers.push(commit('pears', 50));
  expect(await Promise.all(answers)).toEqual([2, 4, 6, 8, 10, 12, 14, 16, 18, 100]);
  expect(await commit('apples', 21)).toBe(42);
  expect(groups).toEqual([[1, 2, 3, 4, 5, 6, 7, 8], [50], [9], [21]]);
});

test('a job that fails takes no other down with it', async () => {
  const { commit } = doubling();
  const ends = await Promise.allSettled([12, 13, 14].map((job) => commit('apples', job)));
  expect(ends.map((end) => end.value ?? end.reason.message)).toEqual([24, 'Unlucky', 28]);
});

test('a commit that never ends holds up the next for 5 s', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const { commit } = doubling();
  void commit('apples', 0);
  await new Promise(setImmediate);
  const next = commit('apples', 4);
  await vi.advanceTimersByTimeAsync(5000);
  expect(await next).toBe(8);
});
