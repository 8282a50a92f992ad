import type { AlertChannel, AlertPrefs, AlertRule } from '@trail-camera/contract/alerts';
import { publishChange } from '../../../changes/publishChange';
import type { Database } from '../../../database/connection';

function publishSettingsChange(database: Database, userId: string): Promise<void> {
  return publishChange(database, { userId }, { type: 'resource', resource: 'alertSettings' });
}

export async function saveAlertRule(
  database: Database,
  userId: string,
  channel: AlertChannel,
  rule: AlertRule,
): Promise<void> {
  await database
    .insertInto('alertRules')
    .values({ ...rule, userId, channel })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'channel'])
        .doUpdateSet(rule.enabled ? { ...rule, hasBounced: false } : rule),
    )
    .execute();
  await publishSettingsChange(database, userId);
}

export async function saveAlertPrefs(database: Database, userId: string, prefs: AlertPrefs): Promise<void> {
  await database
    .insertInto('alertPrefs')
    .values({ ...prefs, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(prefs))
    .execute();
  await publishSettingsChange(database, userId);
}

export async function disableEmailRule(
  database: Database,
  userId: string,
  reason: 'bounce' | 'unsubscribe',
): Promise<void> {
  await database
    .updateTable('alertRules')
    .set({ enabled: false, hasBounced: reason === 'bounce' })
    .where('userId', '=', userId)
    .where('channel', '=', 'email')
    .where('enabled', '=', true)
    .execute();
  await publishSettingsChange(database, userId);
}
