import type { ApiFailure, Instruction } from '@harvest/domain';
import { computed, signal, type ReadonlySignal } from '@preact/signals-core';

import type { Calendar } from '../calendar.ts';
import type { Ports } from '../ports.ts';
import { repeat } from '../repeat.ts';
import type { Call } from '../sync/context.ts';

const REFRESH_INTERVAL_MS = 30_000;

interface InstructionListView {
  date: string;
  today: string;
  /** What the server last said of this date. Null if it has not been heard. */
  instructions: Instruction[] | null;
  isLoading: boolean;
  failure: ApiFailure | null;
}

/** The server's instructions, one date at a time. */
export interface InstructionList {
  view: ReadonlySignal<InstructionListView>;
  /** Null is the farm's today. */
  showDate: (date: string | null) => Promise<void>;
  refresh: () => Promise<void>;
  /** Keeps the list fresh while it is on screen, until the returned function is called. */
  watch: () => () => void;
  /** Any instruction that has been listed. */
  find: (instructionId: string) => Instruction | undefined;
}

interface InstructionListOptions {
  ports: Pick<Ports, 'clock' | 'surroundings'>;
  call: Call;
  calendar: Calendar;
  foreground: ReadonlySignal<boolean>;
}

/** Remembers each date's last answer, so that the list outlives the signal. */
export function createInstructionList(options: InstructionListOptions): InstructionList {
  const { ports, call, calendar, foreground } = options;
  const chosenDate = signal<string | null>(null);
  const byDate = signal(new Map<string, Instruction[]>());
  const request = signal<Pick<InstructionListView, 'isLoading' | 'failure'>>({
    isLoading: true,
    failure: null,
  });
  /** The server's today stands until the phone's own date moves on. */
  const serverToday = signal<{ date: string; heardOn: string } | null>(null);
  const today = computed(() => {
    const heard = serverToday.value;
    return heard?.heardOn === calendar.today.value ? heard.date : calendar.today.value;
  });
  let latestRequest = 0;

  async function refresh(): Promise<void> {
    const thisRequest = (latestRequest += 1);
    const date = chosenDate.value ?? undefined;
    request.value = { ...request.value, isLoading: true };
    const reply = await call('listInstructions', { query: { date } });
    if (thisRequest !== latestRequest) return;
    if (reply.ok) {
      const listed = reply.value;
      if (date === undefined)
        serverToday.value = { date: listed.date, heardOn: calendar.today.value };
      byDate.value = new Map(byDate.value).set(listed.date, listed.instructions);
    }
    request.value = { isLoading: false, failure: reply.ok ? null : reply.code };
  }

  function refreshIfShown(): void {
    if (foreground.value) void refresh();
  }

  return {
    view: computed(() => {
      const date = chosenDate.value ?? today.value;
      const instructions = byDate.value.get(date) ?? null;
      return { date, today: today.value, instructions, ...request.value };
    }),
    refresh,
    showDate(date) {
      chosenDate.value = date === today.value ? null : date;
      request.value = { isLoading: true, failure: null };
      return refresh();
    },
    watch() {
      const stops = [
        foreground.subscribe(refreshIfShown),
        repeat(ports.clock, REFRESH_INTERVAL_MS, refreshIfShown),
        ports.surroundings.watchNetwork((connected) => {
          if (connected && request.value.failure !== null) refreshIfShown();
        }),
      ];
      return () => {
        for (const stop of stops) stop();
      };
    },
    find: (id) => [...byDate.value.values()].flat().find((listed) => listed.id === id),
  };
}
