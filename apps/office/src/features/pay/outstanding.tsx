import type { PayMatter } from '@harvest/domain';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Anchor, List } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';

import { useMay } from '../../api/hooks.ts';
import { periodQuery } from '../../ui/dates.tsx';
import { Notice } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';

const FIRST_SHOWN = 5;

const ofDate = ({ date }: PayMatter): string => periodQuery({ from: date ?? '', to: date ?? '' });
const toRates = (matter: PayMatter): string => `/pay/rates${ofDate(matter)}`;
const toReview = ({ date }: PayMatter): string => `/review?date=${date ?? ''}`;
const toTab =
  (tab: string) =>
  ({ instructionId }: PayMatter) =>
    `/instructions/${instructionId ?? ''}?show=${tab}`;

/** Each kind in words, with the page on which it is put right. */
const KINDS: Record<PayMatter['kind'], [MessageDescriptor, (matter: PayMatter) => string]> = {
  no_minimum_wage: [msg`No current minimum wage`, toRates],
  low_minimum_wage: [msg`The minimum wage is below the national one`, toRates],
  no_rate: [msg`No rate`, toRates],
  no_hours: [msg`Workers with bags and no hours`, toTab('hours')],
  no_roll_call: [msg`Workers not in a roll call`, toTab('hours')],
  no_time: [msg`Workers who were present for no time, and so get nothing`, toTab('hours')],
  absent_with_bags: [
    msg`Workers who are marked absent and have a bag, and so get the whole day`,
    toTab('hours'),
  ],
  moved_by_bag: [msg`Workers whose hours a bag alone has moved here`, toTab('hours')],
  bags_outside_hours: [msg`Workers with bags from well outside their hours`, toTab('hours')],
  after_paper: [msg`Bags that may also have been entered from paper`, toReview],
  not_closed: [
    msg`An earlier day is on no closed sheet, and older adjustments go with it`,
    (matter) => `/pay${ofDate(matter)}`,
  ],
  not_handed_in: [msg`Not handed in`, toTab('phones')],
  unverified: [msg`Closed by the office, unverified`, toTab('phones')],
  held_bags: [msg`Bags that wait in Review`, () => '/review'],
  held_marks: [msg`A roll call waits in Review`, () => '/review'],
  disputed_marks: [msg`Marks on which supervisors disagree`, toReview],
  spare_tag: [msg`A spare tag with no name`, () => '/workers'],
  restore: [msg`A restore has not been acknowledged`, () => '/pay'],
};

function Item({ matter }: { matter: PayMatter }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [words, pathOf] = KINDS[matter.kind];
  const { count, name, blockName, date } = matter;
  const facts = [count, name, blockName, date && format.date(date, 'ddd D MMM')].filter(
    (fact) => fact !== null,
  );
  const text = facts.length === 0 ? t(words) : `${t(words)}: ${facts.join(' · ')}`;
  const path = pathOf(matter);
  const isBarred = !useMay('harvest.correct') && path.startsWith('/review');
  return (
    <List.Item>
      {isBarred ? (
        text
      ) : (
        <Anchor inherit c="inherit" underline="always" component={Link} to={path}>
          {text}
        </Anchor>
      )}
    </List.Item>
  );
}

function Matters({
  tone,
  title,
  matters,
}: {
  tone: 'bad' | 'waiting';
  title: string;
  matters: PayMatter[];
}): ReactNode {
  const { t } = useLingui();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? matters : matters.slice(0, FIRST_SHOWN);
  const more = matters.length - shown.length;
  if (matters.length === 0) return null;
  return (
    <Notice tone={tone}>
      <b>{title}</b>
      <List fz="inherit" spacing={4} my={4}>
        {shown.map((matter, index) => (
          <Item key={index} matter={matter} />
        ))}
      </List>
      {more > 0 && (
        <Anchor
          inherit
          c="inherit"
          fw={700}
          component="button"
          onClick={() => setShowsAll(true)}
        >{t`Show ${more} more`}</Anchor>
      )}
    </Notice>
  );
}

/** Whether a pay sheet is complete, and where to put right what is not. */
export function Outstanding({ matters }: { matters: PayMatter[] }): ReactNode {
  const { t } = useLingui();
  if (matters.length === 0)
    return (
      <Notice tone="good">{t`Complete: every phone has handed in, every bag has hours and a rate, and nothing waits in Review.`}</Notice>
    );
  return (
    <>
      <Matters
        tone="bad"
        title={t`Put this right before you close the sheet.`}
        matters={matters.filter(({ blocksClosing }) => blocksClosing)}
      />
      <Matters
        tone="waiting"
        title={t`Not complete. What comes after closing goes on the next sheet.`}
        matters={matters.filter(({ blocksClosing }) => !blocksClosing)}
      />
    </>
  );
}
