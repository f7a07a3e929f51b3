import { useEffect } from 'react';
import { buildCustomer, buildMessage, buildProfile, buildVisit } from '../../dev/data/builders';
import { buildMoveVisit } from '../../dev/data/mutationBuilders';
import { MemoryPushGateway } from '../../dev/fakes/MemoryPushGateway';
import { defineAppStory } from '../../dev/harness/defineAppStory';
import { useSyncEngine } from '../sync/contexts';
import type { SyncEngine } from '../sync/SyncEngine';

export default { title: 'Navigation/Toasts' };

const pushGateway = new MemoryPushGateway();
const customer = buildCustomer();
const visit = buildVisit({ customer_id: customer.id });
const message = buildMessage({ customer_id: customer.id });
const scenario = {
  profile: buildProfile(),
  customers: [customer],
  visits: [visit],
  messages: [message],
};

/** A toast appears only for an event that follows the first render. */
function MountEffect({ onMount }: { onMount: (engine: SyncEngine) => unknown }): null {
  const engine = useSyncEngine();
  useEffect(() => {
    onMount(engine);
  }, [engine, onMount]);
  return null;
}

export const Push = defineAppStory({
  scenario,
  overrideServices: () => ({ pushGateway }),
  overlay: (
    <MountEffect
      onMount={() =>
        pushGateway.emitMessage({ title: 'New reply', target: { type: 'message', id: message.id } })
      }
    />
  ),
});

export const Rejection = defineAppStory({
  scenario,
  async preparePhone(phone) {
    await phone.enqueueAction([buildMoveVisit(visit)], { isUndoable: true });
    phone.server.updateDocument('visits', visit.id, { status: 'done' });
  },
  overlay: <MountEffect onMount={engine => engine.actions.endUndoWindow()} />,
});
