import { reasonSchema } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { ReasonInput } from './inputs.tsx';
import { Failure } from './page.tsx';
import { useSubmission, type SubmissionOptions } from './use-submission.ts';

export interface Closable {
  onClose: () => void;
}

/** A box over the page. Once something is typed in it, only its own buttons close it. */
function Dialog({
  title,
  wide,
  isDirty,
  onClose,
  children,
}: Closable & { title: string; wide?: boolean; isDirty: boolean; children: ReactNode }): ReactNode {
  const { t } = useLingui();
  return (
    <Modal
      opened
      title={title}
      size={wide ? 'lg' : 'md'}
      onClose={onClose}
      closeOnEscape={!isDirty}
      closeOnClickOutside={!isDirty}
      closeButtonProps={{ 'aria-label': t`Close` }}
    >
      {children}
    </Modal>
  );
}

interface FormDialogProps<Values, Body>
  extends Closable, Omit<SubmissionOptions<Values, Body>, 'onDone'> {
  title: string;
  submitLabel: string;
  wide?: boolean;
  danger?: boolean;
  children: (form: UseFormReturnType<Values>) => ReactNode;
}

/** A form in a dialog, which closes when the server has taken it. */
export function FormDialog<Values extends Record<string, unknown>, Body>(
  props: FormDialogProps<Values, Body>,
): ReactNode {
  const { t } = useLingui();
  const { form, onSubmit, isPending, error } = useSubmission({ ...props, onDone: props.onClose });
  return (
    <Dialog title={props.title} wide={props.wide} isDirty={form.isDirty()} onClose={props.onClose}>
      <form noValidate onSubmit={onSubmit}>
        <Stack>
          {props.children(form)}
          <Failure error={error} />
          <Group justify="flex-end">
            <Button variant="default" onClick={props.onClose}>{t`Back`}</Button>
            <Button type="submit" color={props.danger ? 'red' : undefined} loading={isPending}>
              {props.submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Dialog>
  );
}

interface AskProps extends Closable {
  title: string;
  text: string;
  submitLabel: string;
  danger?: boolean;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({
  text,
  send,
  ...props
}: AskProps & { send: () => Promise<unknown> }): ReactNode {
  return (
    <FormDialog {...props} initial={{}} schema={z.object({})} send={send}>
      {() => <Text>{text}</Text>}
    </FormDialog>
  );
}

/** Asks why, for a correction. */
export function ReasonDialog({
  text,
  send,
  ...props
}: AskProps & { send: (body: { reason: string }) => Promise<unknown> }): ReactNode {
  return (
    <FormDialog
      {...props}
      initial={{ reason: '' }}
      schema={z.object({ reason: reasonSchema })}
      send={send}
    >
      {(form) => (
        <>
          <Text>{text}</Text>
          <ReasonInput data-autofocus {...form.getInputProps('reason')} />
        </>
      )}
    </FormDialog>
  );
}

/** One dialog at a time for a page. It gives the dialog to draw, and the function that opens one. */
export function useDialog(): [
  dialog: ReactNode,
  open: (draw: (onClose: () => void) => ReactNode) => () => void,
] {
  const [dialog, setDialog] = useState<ReactNode>(null);
  return [dialog, (draw) => () => setDialog(draw(() => setDialog(null)))];
}
