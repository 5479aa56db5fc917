import { DISCREPANCY_KINDS } from '@merchant-payments/core';
import type { Discrepancy, Page, Recon } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { DataList, FilterBar, ListDetail, Screen, useShownData } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { reconTexts } from '@/constants/texts/reconciliation';
import { useAddress } from '@/lib/address';
import { usePagesIn } from '@/lib/api/hooks';
import { choiceIn, periodIn } from '@/lib/filters';
import { useLayout } from '@/lib/layout';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { useDiscrepancyCells } from './discrepancies/discrepancy-rows';
import { DiscrepancyDetail } from './discrepancies/DiscrepancyDetail';
import { DiscrepancyFilters } from './discrepancies/DiscrepancyFilters';
import { NoDiscrepancies } from './discrepancies/NoDiscrepancies';
import { FileButtons } from './files/FileButtons';
import { FilesPane } from './files/FilesPane';
import { RequestFileSheet } from './files/RequestFileSheet';
import { Summary } from './summary/Summary';

const DEFAULT_DAYS = 30;
/** In the place of a discrepancy's id: /reconciliation/files. */
const FILES = 'files';

const discrepanciesOf = (recon: Recon): Page<Discrepancy> => recon.discrepancies;

export default function ReconciliationScreen(): ReactElement {
  const t = useTexts(reconTexts);
  const { screens } = useTexts(navigationTexts);
  const { split } = useLayout();
  const [params] = useAddress();
  const selection = useSelection();
  const [requesting, setRequesting] = useState(false);

  const range = { ...periodIn(params, DEFAULT_DAYS), scope: params.scope };
  const filters = { kind: choiceIn(params.kind, DISCREPANCY_KINDS), resolved: params.status === 'resolved' };
  const query = { ...range, ...filters, resolved: String(filters.resolved) };
  const list = usePagesIn('GET /recon', discrepanciesOf, { query });
  // The verdict is the same under any of the list's own filters, so it stays while one of them loads.
  const unfiltered = usePagesIn('GET /recon', discrepanciesOf, { query: { ...range, resolved: 'false' } });
  const recon = useShownData(unfiltered)?.pages[0];
  const cells = useDiscrepancyCells();

  const request = (): void => setRequesting(true);
  const showFiles = (): void => selection.select(FILES);
  const files = <FilesPane onRequest={request} />;
  const header = (
    <>
      {recon && <Summary recon={recon} scope={range.scope} />}
      {!split && <FileButtons onRequest={request} onShowFiles={showFiles} />}
      {(recon || filters.kind || filters.resolved) && <DiscrepancyFilters recon={recon} {...filters} />}
    </>
  );

  return (
    <ListDetail
      selection={selection}
      detail={(id) => (id === FILES ? files : <DiscrepancyDetail id={id} />)}
      overview={files}
    >
      <Screen fixed title={screens.reconciliation} subtitle={t.subtitle} query={list}>
        <FilterBar filters={[{ kind: 'period', defaultDays: DEFAULT_DAYS }, { kind: 'scope' }]} />
        <DataList
          {...cells}
          query={list}
          items={list.items}
          keyOf={(discrepancy) => discrepancy.id}
          selection={selection}
          resetKey={JSON.stringify(range)}
          header={header}
          empty={recon && <NoDiscrepancies recon={recon} {...filters} />}
        />
      </Screen>
      {requesting && (
        <RequestFileSheet
          {...range}
          onClose={() => setRequesting(false)}
          onQueued={split ? undefined : showFiles}
        />
      )}
    </ListDetail>
  );
}
