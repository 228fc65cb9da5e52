import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import type { z } from 'zod';

function issueWords(issue: z.core.$ZodIssue, value: unknown): MessageDescriptor {
  if (issue.path[0] === 'breakEnd') return msg`Give both times, in order and inside the workday.`;
  if (orNull(value) === null) return msg`Fill this in.`;
  if (issue.code === 'not_multiple_of') return msg`Use whole cents.`;
  if (issue.code === 'too_small') {
    const least = Number(issue.minimum);
    return issue.origin === 'string'
      ? msg`Use at least ${least} characters.`
      : msg`The least is ${least}.`;
  }
  if (issue.code === 'too_big') {
    const most = Number(issue.maximum);
    return issue.origin === 'string'
      ? msg`Use at most ${most} characters.`
      : msg`The most is ${most}.`;
  }
  if (issue.path[0] === 'workdayEnd' || issue.path[0] === 'endTime')
    return msg`The end must come after the start.`;
  return issue.path[0] === 'email' ? msg`This is not an e-mail address.` : msg`This is not valid.`;
}

/** An optional field as the server takes it. */
export function orNull<Value>(value: Value): Value | null {
  return String(value).trim() === '' ? null : value;
}

/** What a number field holds, with a decimal comma or a point. Anything else is NaN, which no schema takes. */
export function numberOf(value: string | number): number | null {
  const digits = String(value).replace(/\s/g, '').replace(',', '.');
  if (digits === '') return null;
  return /^\d*\.?\d*$/.test(digits) ? Number(digits) : NaN;
}

export interface Submission<Values> {
  form: UseFormReturnType<Values>;
  onSubmit: ReturnType<UseFormReturnType<Values>['onSubmit']>;
  isPending: boolean;
  error: Error | null;
}

export interface SubmissionOptions<Values, Body> {
  initial: Values;
  /** The route's own, so that the form and the server have one set of rules. */
  schema: z.ZodType<Body>;
  toBody?: (values: Values) => unknown;
  /** Gives what to tell the user, if the page itself does not show the change. */
  send: (body: Body) => Promise<unknown>;
  onDone?: () => unknown;
}

/** A form that is checked by a schema and sent to the server. What was typed stays after a refusal. */
export function useSubmission<Values extends Record<string, unknown>, Body>(
  options: SubmissionOptions<Values, Body>,
): Submission<Values> {
  const { t } = useLingui();
  const { schema, toBody = (values: Values): unknown => values } = options;
  const form = useForm<Values>({
    initialValues: options.initial,
    validate(values) {
      const issues = schema.safeParse(toBody(values)).error?.issues ?? [];
      return Object.fromEntries(
        issues.map((issue) => [
          issue.path[0] ?? '',
          t(issueWords(issue, values[String(issue.path[0])])),
        ]),
      );
    },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Values) => options.send(schema.parse(toBody(values))),
    onSuccess(message) {
      if (typeof message === 'string') notifications.show({ message, withCloseButton: false });
      options.onDone?.();
    },
  });
  return { form, isPending, error, onSubmit: form.onSubmit((values) => mutate(values)) };
}
