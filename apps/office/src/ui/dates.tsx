import { addDays } from '@harvest/domain';
import { officeDateSchema, type Period } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { ActionIcon, Group } from '@mantine/core';
import { DatePickerInput, type DatePickerInputProps } from '@mantine/dates';
import { CalendarDays, ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';

import { useWho } from '../api/hooks.ts';
import { useLocale } from './use-format.ts';

/** Part of the page's address, so that a reload, a link and Back all keep it. */
export function useParameter(
  name: string,
): [value: string | null, set: (value: string | null) => void] {
  const [parameters, setParameters] = useSearchParams();
  function set(value: string | null): void {
    const next = new URLSearchParams(location.search);
    if (value === null || value === '') next.delete(name);
    else next.set(name, value);
    setParameters(next, { replace: true });
  }
  return [parameters.get(name), set];
}

/** The date that the page is about. With none in its address, that is the farm's today. */
export function useDate(): [date: string, set: (date: string | null) => void] {
  const usual = useWho().today;
  const [date, setDate] = useParameter('date');
  return [
    officeDateSchema.safeParse(date).data ?? usual,
    (next) => setDate(next === usual ? null : next),
  ];
}

/** A date, chosen from a calendar. */
export function DateInput(props: DatePickerInputProps): ReactNode {
  const { t } = useLingui();
  const ariaLabels = {
    previousMonth: t`Previous month`,
    nextMonth: t`Next month`,
    previousYear: t`Previous year`,
    nextYear: t`Next year`,
  };
  return (
    <DatePickerInput
      locale={useLocale()}
      valueFormat="ddd D MMM YYYY"
      weekendDays={[]}
      miw={180}
      leftSection={<CalendarDays size={18} />}
      ariaLabels={ariaLabels}
      {...props}
    />
  );
}

/** The same for a page's own date, with a step to either side. */
export function DateChooser(): ReactNode {
  const { t } = useLingui();
  const [date, setDate] = useDate();
  return (
    <Group gap={4} wrap="nowrap">
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t`Previous day`}
        onClick={() => setDate(addDays(date, -1))}
      >
        <ChevronLeft size={18} />
      </ActionIcon>
      <DateInput value={date} onChange={setDate} />
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t`Next day`}
        onClick={() => setDate(addDays(date, 1))}
      >
        <ChevronRight size={18} />
      </ActionIcon>
    </Group>
  );
}

/** The seven days that end with a date. */
export function weekUpTo(to: string): Period {
  return { from: addDays(to, -6), to };
}

/** The dates that the page is about, from its address. With none there, they are the usual ones. */
export function usePeriod(usual: Period): Period {
  const [parameters] = useSearchParams();
  const [from, to] = (['from', 'to'] as const).map(
    (name) => officeDateSchema.safeParse(parameters.get(name)).data ?? usual[name],
  );
  return from && to && from <= to ? { from, to } : usual;
}

/** A period as part of an address. */
export function periodQuery({ from, to }: Period): string {
  return `?from=${from}&to=${to}`;
}

/** The fields for a page's dates. Choosing one past the other takes that one along. */
export function PeriodChooser({ from, to }: Period): ReactNode {
  const { t } = useLingui();
  const [, setParameters] = useSearchParams();
  function choose(period: Period): void {
    setParameters((before) => ({ ...Object.fromEntries(before), ...period }), { replace: true });
  }
  return (
    <>
      <DateInput
        label={t`From`}
        value={from}
        onChange={(date) => date && choose({ from: date, to: date > to ? date : to })}
      />
      <DateInput
        label={t`To`}
        value={to}
        onChange={(date) => date && choose({ from: date < from ? date : from, to: date })}
      />
    </>
  );
}
