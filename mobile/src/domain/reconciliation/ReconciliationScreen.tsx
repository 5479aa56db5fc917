import { DISCREPANCY_KINDS, SIDES } from '@merchant-payments/core';
import type { Discrepancy, Page, Recon } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { DataList, FilterBar, HeaderAction, ListDetail, Screen, useShownData } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { fileTexts } from '@/constants/texts/recon-files';
import { reconTexts } from '@/constants/texts/reconciliation';
import { ExportAction } from '@/domain/files/ExportAction';
import { FilesPane } from '@/domain/files/FilesPane';
import { RequestFileSheet } from '@/domain/files/RequestFileSheet';
import { useAddress } from '@/lib/address';
import { usePagesIn } from '@/lib/api/hooks';
import { useOnline } from '@/lib/connection';
import { choiceIn, periodIn } from '@/lib/filters';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { ChoiceBar } from './discrepancies/ChoiceBar';
import { useDiscrepancyCells } from './discrepancies/discrepancy-rows';
import { DiscrepancyDetail } from './discrepancies/DiscrepancyDetail';
import { DiscrepancyFilters, useDiscrepancyFilters } from './discrepancies/DiscrepancyFilters';
import { NoDiscrepancies } from './discrepancies/NoDiscrepancies';
import { useChoice } from './discrepancies/use-choice';
import { useDiscrepancySums } from './discrepancies/use-discrepancy-sums';
import { Summary } from './summary/Summary';

const DEFAULT_DAYS = 30;
/** In the place of a discrepancy's id: /reconciliation/files. */
const FILES = 'files';

const discrepanciesOf = (recon: Recon): Page<Discrepancy> => recon.discrepancies;

export default function ReconciliationScreen(): ReactElement {
  const t = useTexts(reconTexts);
  const { screens } = useTexts(navigationTexts);
  const fileWords = useTexts(fileTexts);
  const online = useOnline();
  const [params] = useAddress();
  const selection = useSelection();
  const [requesting, setRequesting] = useState(false);

  const range = { ...periodIn(params, DEFAULT_DAYS), scope: params.scope };
  const filters = {
    kind: choiceIn(params.kind, DISCREPANCY_KINDS),
    turn: choiceIn(params.turn, SIDES),
    resolved: params.status === 'resolved',
  };
  const query = { ...range, ...filters, resolved: String(filters.resolved) };
  const list = usePagesIn('GET /recon', discrepanciesOf, { query });
  // The verdict is the same under any of the list's own filters, so it stays while one of them loads.
  const unfiltered = usePagesIn('GET /recon', discrepanciesOf, { query: { ...range, resolved: 'false' } });
  const recon = useShownData(unfiltered)?.pages[0];
  const sums = useDiscrepancySums(query);
  const { scope, ...listed } = query;
  const choice = useChoice(JSON.stringify(query));
  const cells = useDiscrepancyCells(choice);
  const mayChoose = !filters.resolved && list.items.length > 1 && !choice.isChoosing;
  const beginChoice = (): void => {
    if (selection.selected) selection.close();
    choice.begin();
  };

  const listFilters = useDiscrepancyFilters({ recon, ...filters });
  const request = (): void => setRequesting(true);
  const showFiles = (): void => selection.select(FILES);
  const files = <FilesPane onRequest={request} />;
  const actions = (
    <>
      <HeaderAction icon="folder-outline" label={fileWords.files} onPress={showFiles} />
      {selection.selected !== FILES && (
        <HeaderAction
          kind={selection.selected || choice.isChoosing ? 'outline' : 'primary'}
          icon="document-text-outline"
          label={fileWords.request}
          disabled={!online}
          onPress={request}
        />
      )}
    </>
  );
  const header = (
    <>
      {recon && <Summary recon={recon} scope={range.scope} />}
      {(recon || Object.values(filters).some(Boolean)) && (
        <DiscrepancyFilters recon={recon} {...filters} onChoose={mayChoose ? beginChoice : undefined} />
      )}
    </>
  );

  return (
    <ListDetail selection={selection} detail={(id) => (id === FILES ? files : <DiscrepancyDetail id={id} />)}>
      <Screen
        fixed
        title={screens.reconciliation}
        subtitle={sums ?? t.subtitle}
        query={list}
        actions={actions}
      >
        <FilterBar
          action={
            <ExportAction listing={{ list: 'discrepancies', filters: listed }} scope={scope} summary={sums} />
          }
          filters={[{ kind: 'period', defaultDays: DEFAULT_DAYS }, { kind: 'scope' }, ...listFilters]}
        />
        <DataList
          {...cells}
          query={list}
          items={list.items}
          keyOf={(discrepancy) => discrepancy.id}
          {...(choice.isChoosing ? { onPress: choice.toggle } : { selection })}
          resetKey={JSON.stringify(range)}
          header={header}
          empty={recon && <NoDiscrepancies recon={recon} {...filters} />}
        />
        {choice.isChoosing && <ChoiceBar choice={choice} query={query} />}
      </Screen>
      {requesting && (
        <RequestFileSheet {...range} onClose={() => setRequesting(false)} onQueued={showFiles} />
      )}
    </ListDetail>
  );
}
