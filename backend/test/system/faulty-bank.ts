import { Dice } from '@/sandbox/demo/dice';
import { ScriptedBank } from '../support/bank';

const reply = (response, body) =>
  response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(body));

/** `decide` is the moment when the bank acts. Some faults come before it and some after, which a caller cannot tell. */
const FAULTS = {
  'hangs before acting': () => undefined,
  'hangs after acting': (_response, decide) => decide(),
  'fails before acting': (response) => response.writeHead(500).end(),
  'fails after acting': (response, decide) => decide() && response.writeHead(502).end(),
  'loses its reply': (response, decide) => decide() && response.destroy(),
  'garbles its reply': (response, decide) => decide() && response.end('<html>'),
  'is still processing': (response) => reply(response, { status: 'processing' }),
};

/** A bank with books of its own, which misbehaves on about half of the first few calls about each refund. */
export class FaultyBank extends ScriptedBank {
  /** By refund id: what the bank did, once. */
  decisions = new Map();
  faultCounts = Object.fromEntries(Object.keys(FAULTS).map((name) => [name, 0]));

  constructor(public seed: string) {
    super();
  }

  misbehaveFor(payment) {
    const dice = new Dice(`${this.seed} ${payment.gatewayRef}`);
    let faultsLeft = 4;
    this.answer(payment, (response) => {
      const { id, gatewayRef, amount } = this.calls.at(-1);
      const decide = () => {
        const status = dice.chance(0.1) ? 'failed' : 'succeeded';
        if (!this.decisions.has(id)) this.decisions.set(id, { id, gatewayRef, amount, status });
        return { status: this.decisions.get(id).status, bankRef: `FT-${id}` };
      };
      if (faultsLeft-- <= 0 || dice.chance(0.5)) return reply(response, decide());
      const fault = dice.pick(Object.keys(FAULTS));
      this.faultCounts[fault]++;
      FAULTS[fault](response, decide);
    });
  }
}
