import { buildCustomer, buildProfile, buildVisit } from '../../../dev/data/builders';
import { checkHistories, PROPERTY_TIMEOUT_MS } from '../simulation/checkHistories';
import { Simulation } from '../simulation/Simulation';
import { BalanceModel } from './BalanceModel';
import { CONFLICT_COMMANDS, UNCONTESTED_CUSTOMER_ID } from './conflictCommands';
import { ROUND_COMMANDS } from './roundCommands';

// The round is small, so that commands often meet on one document.
const customers = [
  buildCustomer({ id: UNCONTESTED_CUSTOMER_ID, balance_pence: 1500 }),
  buildCustomer({ id: 'customer-1', balance_pence: 2000 }),
  buildCustomer({ id: 'customer-2', balance_pence: 0 }),
];

const visits = [
  buildVisit({ id: 'visit-0', customer_id: UNCONTESTED_CUSTOMER_ID, price_pence: 1001 }),
  buildVisit({ id: 'visit-1', customer_id: UNCONTESTED_CUSTOMER_ID, price_pence: 1202 }),
  buildVisit({ id: 'visit-2', customer_id: 'customer-1', price_pence: 1404 }),
  buildVisit({ id: 'visit-3', customer_id: 'customer-1', price_pence: 1608 }),
  buildVisit({ id: 'visit-4', customer_id: 'customer-2', price_pence: 1816 }),
];

function createSimulation() {
  const scenario = { profile: buildProfile({ role: 'round' }), customers, visits };
  return new Simulation(scenario, ({ log }) => new BalanceModel(log, customers));
}

test(
  'no history of faults loses or doubles a charge, a payment, a skip or a move',
  () => checkHistories(createSimulation, [...ROUND_COMMANDS, ...CONFLICT_COMMANDS]),
  PROPERTY_TIMEOUT_MS,
);
