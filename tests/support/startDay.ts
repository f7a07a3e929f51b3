import { buildDayScenario } from '../../dev/data/dayScenario';
import { FakePhone } from '../../dev/harness/FakePhone';

let currentPhone: FakePhone | undefined;

afterEach(() => currentPhone?.close());

/** Starts a phone on buildDayScenario(samples), without rendering anything. */
export async function startDay(samples: Parameters<typeof buildDayScenario>[0]) {
  const scenario = buildDayScenario(samples);
  currentPhone = await FakePhone.startPhone({ scenario });
  return { ...scenario, phone: currentPhone };
}
