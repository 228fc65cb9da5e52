import { AUDIT_PER_PAGE, officeRoutes, type AuditEntry } from '@harvest/domain/office';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { useRead } from '../../api/hooks.ts';
import { DataTable, Pager } from '../../ui/data-table.tsx';
import { Loaded, Page, Panel, To } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';

const ACTIONS: Record<AuditEntry['action'], MessageDescriptor> = {
  accept: msg`Accepted`,
  dismiss: msg`Dismissed`,
  void: msg`Voided`,
  keep: msg`Void refused`,
  reassign: msg`Reassigned`,
  paper: msg`Entered from paper`,
  bag_file: msg`Taken in from a file`,
  close_checkout: msg`Check-out closed`,
  reopen: msg`Reopened`,
  merge: msg`Spare tag merged`,
  day: msg`Break or rain corrected`,
  terms: msg`Hours or target changed`,
  rate: msg`Rate set`,
  minimum_wage: msg`Minimum wage set`,
  hours: msg`Hours corrected`,
  accept_marks: msg`Roll call accepted`,
  dismiss_marks: msg`Roll call dismissed`,
};

/** Every correction that the office has made. */
export function AuditPage(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [page, setPage] = useState(1);
  return (
    <Page
      title={t`Audit trail`}
      subtitle={t`Every correction is kept here. Nobody can edit or delete it.`}
    >
      <Loaded query={useRead(officeRoutes.listAudit, { query: { page: String(page) } }, 'paged')}>
        {({ total, entries }) => (
          <Panel>
            <DataTable
              rows={entries}
              keyOf={({ id }) => id}
              empty={t`No corrections yet.`}
              columns={[
                { title: t`When`, cell: ({ at }) => format.dateAndTime(at) },
                { title: t`By`, cell: ({ userName }) => userName },
                { title: t`What`, cell: ({ action }) => <b>{t(ACTIONS[action])}</b> },
                {
                  title: t`Instruction`,
                  cell: ({ instruction: on }) =>
                    on && (
                      <To
                        path={`/instructions/${on.id}`}
                      >{`${on.blockName}, ${format.date(on.date, 'D\u00a0MMM')}`}</To>
                    ),
                },
                { title: t`Concerns`, cell: ({ subject }) => subject },
                { title: t`Bags`, cell: ({ bags }) => bags || '', numeric: true },
                {
                  title: 'kg',
                  cell: ({ bags, kg }) => bags > 0 && format.decimal(kg),
                  numeric: true,
                },
                { title: t`Reason`, cell: ({ reason }) => reason },
              ]}
            />
            <Pager total={total} perPage={AUDIT_PER_PAGE} page={page} onChange={setPage} />
          </Panel>
        )}
      </Loaded>
    </Page>
  );
}
