import { officeRoutes, type Block } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, SimpleGrid, TextInput } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { useMay, useRead } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { FormDialog, useDialog, type Closable } from '../../ui/dialogs.tsx';
import { DecimalInput } from '../../ui/inputs.tsx';
import { Loaded, Page, Panel } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { numberOf, orNull } from '../../ui/use-submission.ts';

const { addBlock, editBlock, listBlocks } = officeRoutes;

function BlockDialog({ block, onClose }: Closable & { block?: Block }): ReactNode {
  const { t } = useLingui();
  return (
    <FormDialog
      title={block ? t`Edit block` : t`Add a block`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{
        name: block?.name ?? '',
        crop: block?.crop ?? '',
        cultivar: block?.cultivar ?? '',
        hectares: block?.hectares ?? '',
        puc: block?.puc ?? '',
      }}
      schema={addBlock.body}
      toBody={(values) => ({
        ...values,
        cultivar: orNull(values.cultivar),
        hectares: numberOf(values.hectares),
        puc: orNull(values.puc),
      })}
      send={(body) =>
        block ? call(editBlock, { params: { id: block.id }, body }) : call(addBlock, { body })
      }
    >
      {(form) => (
        <>
          <TextInput data-autofocus label={t`Name`} {...form.getInputProps('name')} />
          <SimpleGrid cols={2}>
            <TextInput label={t`Crop`} {...form.getInputProps('crop')} />
            <TextInput
              label={t`Cultivar`}
              placeholder={t`Optional`}
              {...form.getInputProps('cultivar')}
            />
            <DecimalInput
              label={t`Hectares`}
              placeholder={t`Optional`}
              {...form.getInputProps('hectares')}
            />
            <TextInput
              label={t`Production unit code`}
              placeholder={t`Optional`}
              {...form.getInputProps('puc')}
            />
          </SimpleGrid>
        </>
      )}
    </FormDialog>
  );
}

/** The farm's blocks. */
export function BlocksPage(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const mayPlan = useMay('harvest.plan');
  const [dialog, open] = useDialog();
  return (
    <Page
      title={t`Blocks`}
      actions={
        mayPlan && (
          <Button
            leftSection={<Plus size={18} />}
            onClick={open((onClose) => (
              <BlockDialog onClose={onClose} />
            ))}
          >{t`Add a block`}</Button>
        )
      }
    >
      <Loaded query={useRead(listBlocks, {})}>
        {(blocks) => (
          <Panel>
            <DataTable
              rows={blocks}
              keyOf={({ id }) => id}
              nameOf={({ name }) => name}
              empty={t`No blocks yet. Add each block that will be picked.`}
              columns={[
                { title: t`Block`, cell: ({ name }) => <b>{name}</b> },
                { title: t`Crop`, cell: ({ crop }) => crop },
                { title: t`Cultivar`, cell: ({ cultivar }) => cultivar },
                { title: t`PUC`, cell: ({ puc }) => puc },
                {
                  title: t`Hectares`,
                  cell: ({ hectares }) => hectares && format.decimal(hectares),
                  numeric: true,
                },
              ]}
              actionsOf={
                mayPlan &&
                ((block) => [
                  [t`Edit`, open((onClose) => <BlockDialog block={block} onClose={onClose} />)],
                ])
              }
            />
          </Panel>
        )}
      </Loaded>
      {dialog}
    </Page>
  );
}
