import { useSyncEngine } from '../../../sync/contexts';
import type { SyncEngine } from '../../../sync/SyncEngine';
import { CardCharger } from '../CardCharger';

const chargerByEngine = new WeakMap<SyncEngine, CardCharger>();

/** One charger for each signed-in session, because a charge can outlast the sheet that began it. */
export function useCardCharger(): CardCharger {
  const engine = useSyncEngine();
  const charger = chargerByEngine.get(engine) ?? new CardCharger(engine);
  chargerByEngine.set(engine, charger);
  return charger;
}
