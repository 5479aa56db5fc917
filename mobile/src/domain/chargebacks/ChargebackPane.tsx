import { mayAnswerChargebacks, sumMoney } from '@merchant-payments/core';
import type { ChargebackDetail } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  Card,
  DetailPane,
  Figure,
  KeyValue,
  Loaded,
  Money,
  Note,
  Notice,
  PayoutLink,
  Row,
  StatusBadge,
  Text,
  useShownData,
} from '@/components';
import { METHOD_ICONS } from '@/constants/icons';
import { chargebackTexts } from '@/constants/texts/chargebacks';
import { termTexts } from '@/constants/texts/terms';
import { useCall } from '@/lib/api/hooks';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { colors, tones } from '@/themes';
import { AlreadyRefunded } from './AlreadyRefunded';
import { AnswerButtons } from './AnswerButtons';
import { AnswerForm } from './AnswerForm';
import { useStanding } from './chargeback-looks';
import { useDefenceDraft } from './drafts';
import { EvidenceList } from './EvidenceList';

type Part = { chargeback: ChargebackDetail };

export function ChargebackPane({ id }: { id: string }): ReactElement {
  const t = useTexts(chargebackTexts);
  const query = useCall('GET /chargebacks/:id', { params: { id } });
  const shown = useShownData(query);
  const standingOf = useStanding();
  const mayAnswer = mayAnswerChargebacks(useUser());
  const [blankTries, setBlankTries] = useState(0);
  const isOpen = !!shown && standingOf(shown).status === 'open';
  const answers = isOpen && mayAnswer;
  return (
    <DetailPane
      title={t.chargeback}
      query={query}
      footer={answers && <AnswerButtons chargeback={shown} onBlank={() => setBlankTries(blankTries + 1)} />}
    >
      <Loaded query={query}>
        {(chargeback) => (
          <>
            <Headline chargeback={chargeback} />
            {chargeback.refundedAmount > 0 && chargeback.outcome !== 'won' && (
              <AlreadyRefunded chargeback={chargeback} canCite={answers} />
            )}
            {isOpen && !mayAnswer && <Notice text={t.othersAnswer} />}
            {answers ? (
              <AnswerForm chargeback={chargeback} blankTries={blankTries} />
            ) : (
              <Answer chargeback={chargeback} />
            )}
            <Facts chargeback={chargeback} />
            <Links chargeback={chargeback} />
          </>
        )}
      </Loaded>
    </DetailPane>
  );
}

function Headline({ chargeback }: Part): ReactElement {
  const t = useTexts(chargebackTexts);
  const format = useFormat();
  const { status, icon, tone, label, deadline } = useStanding()(chargeback);
  return (
    <Card testID="chargeback-headline">
      <Figure variant="title">{format.money(chargeback.amount)}</Figure>
      <StatusBadge label={label} icon={icon} tone={tone} />
      {deadline && (
        <Text weight="bold" color={tones[tone].text}>
          {deadline.day} · {deadline.left}
        </Text>
      )}
      <Text color={colors.grey}>{t.meanings[status]}</Text>
      <View>
        <Note weight="medium">{t.reason}</Note>
        <Text selectable>{chargeback.reason}</Text>
      </View>
    </Card>
  );
}

/** What was sent, and what this user wrote but could not send, because a colleague or the deadline came first. */
function Answer({ chargeback }: Part): ReactElement {
  const t = useTexts(chargebackTexts);
  const format = useFormat();
  const { id, response, respondedByName, respondedAt, defence } = chargeback;
  const draft = useDefenceDraft(id)[0].trim();
  return (
    <>
      {!!draft && draft !== defence && (
        <Notice tone="warning" title={t.unsent}>
          <Text selectable>{draft}</Text>
        </Notice>
      )}
      {response && respondedByName && respondedAt && (
        <Card title={t.yourAnswer}>
          <Note>{`${t.statuses[response]} · ${t.answeredBy(respondedByName, format.dateTime(respondedAt))}`}</Note>
          {!!defence && <Text selectable>{defence}</Text>}
          <EvidenceList chargeback={chargeback} />
        </Card>
      )}
    </>
  );
}

function Facts({ chargeback }: Part): ReactElement {
  const t = useTexts(chargebackTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const branch = useBranches().branchName(chargeback.branchId);
  return (
    <Card>
      <KeyValue label={t.fee}>
        <Money amount={chargeback.fee} weight="regular" />
      </KeyValue>
      <KeyValue label={t.received}>{format.dateTime(chargeback.createdAt)}</KeyValue>
      <KeyValue label={t.answerBy}>{format.day(chargeback.respondBy)}</KeyValue>
      {!!chargeback.decidedAt && (
        <KeyValue label={t.decided}>{format.dateTime(chargeback.decidedAt)}</KeyValue>
      )}
      {!!branch && <KeyValue label={terms.branch}>{branch}</KeyValue>}
      <KeyValue label={terms.gatewayRef} copyable>
        {chargeback.gatewayRef}
      </KeyValue>
    </Card>
  );
}

function Links({ chargeback }: Part): ReactElement {
  const t = useTexts(chargebackTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { amount, fee, method, wonSettlementId, wonPayoutDate } = chargeback;
  const taken = t.takenHint(format.money(sumMoney([amount, fee])));
  return (
    <Card flush>
      <Row
        icon={METHOD_ICONS[method]}
        title={terms.order(chargeback.orderId)}
        subtitle={`${format.money(chargeback.paymentAmount)} · ${chargeback.cardMasked ?? terms.methods[method]}`}
        to={{ screen: 'transactions', params: { id: chargeback.transactionId } }}
      />
      <PayoutLink id={chargeback.settlementId} day={chargeback.payoutDate} hint={taken} />
      <PayoutLink id={wonSettlementId} day={wonPayoutDate} hint={t.wonHint(format.money(amount))} />
    </Card>
  );
}
