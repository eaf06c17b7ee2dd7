import type { Scenario } from './scenarios';
import { MIGRATIONS } from '../database/migrations';
import { openDatabase } from '../database/openDatabase';
import type { Services } from '../services/Services';

/** Replaces the stored records with those of `scenario`, through the app's own database. */
export async function storeScenario(
  services: Pick<Services, 'storage' | 'digestText' | 'logError'>,
  scenario: Scenario,
): Promise<void> {
  const { database } = await openDatabase({ ...services, migrations: MIGRATIONS });
  await database.replaceRecords(scenario.settings, scenario.events);
  database.saveEntitlement(scenario.entitlement);
  await database.writeQueue.flushWrites();
}
