import {
  buildCustomer,
  buildMessage,
  buildProfile,
  buildVisit,
} from '../../../../dev/data/builders';
import type { Scenario } from '../../../../dev/data/scenario';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';

export default { title: 'Messages/Detail' };

const FOUR_WEEKS_MS = 28 * 24 * 60 * 60 * 1000;

const customer = buildCustomer({
  name: 'Ruth Adeyemi',
  address: '5 West Avenue, Roundhay, LS8 1JT',
  balance_pence: 2500,
});
const message = buildMessage({
  customer_id: customer.id,
  body: 'Could you leave the back this time? Decorators are in until Friday.',
});

function defineDetailStory(documents: Partial<Scenario>): ReturnType<typeof defineAppStory> {
  return defineAppStory({
    scenario: { profile: buildProfile(), ...documents },
    routes: [{ name: 'MessageDetail', params: { messageId: message.id } }],
  });
}

export const WithVisitToday = defineDetailStory({
  customers: [customer],
  visits: [buildVisit({ customer_id: customer.id })],
  messages: [
    message,
    buildMessage({ customer_id: customer.id, received_at: Date.now() - FOUR_WEEKS_MS, read: true }),
  ],
});

export const MissingFields = defineDetailStory({
  customers: [{ ...customer, phone: null, address: '', balance_pence: 0 }],
  messages: [message],
});

export const LongText = defineDetailStory({
  customers: [{ ...customer, name: 'Dr Wilhelmina Featherstonehaugh-Cholmondeley' }],
  messages: [{ ...message, body: `${message.body}\n\n`.repeat(8) }],
});

export const Deleted = defineDetailStory({});
