import type { Customer, Visit } from '../../src/domain/documents';
import { buildCustomer, buildProfile, buildRound, buildVisit } from './builders';
import type { RoundScenario } from './roundScenario';

type VisitSample = Partial<Visit> & { customer?: Partial<Customer> };

/**
 * One round with a visit for each sample, or for a count of samples. By default visit N is today,
 * costs 2000 pence and is for "Customer N" at "N Mill Lane".
 */
export function buildDayScenario(samples: number | VisitSample[]): RoundScenario {
  const round = buildRound();
  const sampleList: VisitSample[] = Array.isArray(samples) ? samples : Array(samples).fill({});
  const entries = sampleList.map(({ customer: customerFields, ...visitFields }, index) => {
    const seq = index + 1;
    const customer = buildCustomer({
      name: `Customer ${seq}`,
      address: `${seq} Mill Lane, Roundhay, LS8 1JT`,
      ...customerFields,
    });
    const visit = buildVisit({ round_id: round.id, customer_id: customer.id, seq, ...visitFields });
    return { customer, visit };
  });
  return {
    profile: buildProfile(),
    rounds: [round],
    customers: entries.map(({ customer }) => customer),
    visits: entries.map(({ visit }) => visit),
    payments: [],
    messages: [],
  };
}
