import { type Period, sumMoney } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { Card, Grid, Tile } from '@/components';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { useCall } from '@/lib/api/hooks';
import { nextPayoutAddress, useNextPayoutWords } from '@/lib/arrival';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useRoom } from '@/lib/room';
import { useTexts } from '@/lib/texts';
import { SumLine } from './SumLine';
import { transfersAddress } from './transfers/address';
import { usePayoutLink } from './use-payout-link';

interface Props {
  period: Period;
  scope: string | undefined;
  /** Opens the period's balance. */
  onPress(): void;
}

const THREE_TILES_ROOM = 600;

function NextPayout({ scope, peers }: Pick<Props, 'scope'> & { peers?: string[] }): ReactElement {
  const terms = useTexts(termTexts);
  const format = useFormat();
  const whenOf = useNextPayoutWords();
  const { data, isFetching } = useCall('GET /settlements/outlook', { query: { scope } });
  const tile = { icon: 'wallet-outline', label: terms.nextPayout, peers } as const;
  if (!data?.next) return <Tile {...tile} value={!data && isFetching ? undefined : '–'} />;
  const { next } = data;
  return (
    <Tile
      {...tile}
      value={format.money(next.amountDue)}
      note={whenOf(next)}
      to={nextPayoutAddress(next, scope)}
    />
  );
}

/** What is still to come of the period's payouts, and what the bank transferred in it, for whichever days. */
export function PayoutTiles({ period, scope, onPress }: Props): ReactElement {
  const t = useTexts(payoutTexts);
  const statuses = useTexts(termTexts).payoutStatuses;
  const format = useFormat();
  const { data, isFetching } = useCall('GET /settlements/statement', { query: { ...period, scope } });
  const figure = (amount: number | undefined): string | undefined =>
    amount === undefined ? (isFetching ? undefined : '–') : format.money(amount);
  const roomy = useRoom() >= THREE_TILES_ROOM;
  const peers = data && [data.expected, data.paid].map(format.money);
  return (
    <Grid columns={roomy ? 3 : 2}>
      {roomy && <NextPayout scope={scope} peers={peers} />}
      <Tile
        testID="coming"
        icon="time-outline"
        tone="warning"
        label={statuses.expected}
        value={figure(data?.expected)}
        note={roomy && t.ofPayouts(format.period(period))}
        peers={peers}
        onPress={onPress}
      />
      <Tile
        testID="paid"
        icon="checkmark-outline"
        label={statuses.paid}
        value={figure(data?.paid)}
        note={roomy && t.ofTransfers(format.period(period))}
        peers={peers}
        to={transfersAddress({ ...period, scope })}
      />
    </Grid>
  );
}

/** The next payout and the balances that are held, whatever the period. */
export function Outlook({ scope }: Pick<Props, 'scope'>): ReactElement | null {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const linkTo = usePayoutLink();
  const { branchName } = useBranches();
  const { data } = useCall('GET /settlements/outlook', { query: { scope } });
  if (!data) return null;
  const { next, held } = data;
  return (
    <>
      {next && (
        <Grid columns={1}>
          <NextPayout scope={scope} />
        </Grid>
      )}
      {held.length > 0 && (
        <Card flush title={t.heldBalance(format.money(sumMoney(held.map(({ amount }) => amount))))}>
          {held.map(({ id, periodDate, branchId, amount }) => (
            <SumLine
              key={branchId}
              label={branchName(branchId)}
              note={terms.payoutOf(format.shortDay(periodDate))}
              amount={amount}
              to={linkTo(id)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
