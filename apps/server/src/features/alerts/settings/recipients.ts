import { type AlertSettings, DEFAULT_ALERT_SETTINGS } from '@trail-camera/contract/alerts';
import type { Language } from '@trail-camera/contract/language';
import { type Expression, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../../database/connection';

/** A user with everything that decides whether and how they are alerted. */
export type Recipient = {
  userId: string;
  email: string;
  isEmailVerified: boolean;
  language: Language;
  timezone: string;
  alertSettings: AlertSettings;
};

async function queryRecipients(database: Database, condition: Expression<SqlBool>): Promise<Recipient[]> {
  const rows = await database
    .selectFrom('users')
    .select(['users.id as userId', 'email', 'emailVerifiedAt', 'language', 'timezone'])
    .select(({ selectFrom }) => [
      jsonArrayFrom(selectFrom('alertRules').selectAll().whereRef('userId', '=', 'users.id')).as('rules'),
      jsonObjectFrom(selectFrom('alertPrefs').selectAll().whereRef('userId', '=', 'users.id')).as('prefs'),
    ])
    .where(condition)
    .execute();
  return rows.map(({ emailVerifiedAt, rules, prefs, ...user }) => ({
    ...user,
    isEmailVerified: emailVerifiedAt !== null,
    alertSettings: {
      push: rules.find((rule) => rule.channel === 'push') ?? DEFAULT_ALERT_SETTINGS.push,
      email: rules.find((rule) => rule.channel === 'email') ?? DEFAULT_ALERT_SETTINGS.email,
      prefs: prefs ?? DEFAULT_ALERT_SETTINGS.prefs,
      hasEmailBounced: rules.some((rule) => rule.hasBounced),
    },
  }));
}

export function listRecipients(database: Database, locationId: string): Promise<Recipient[]> {
  const memberIds = database.selectFrom('memberships').select('userId').where('locationId', '=', locationId);
  return queryRecipients(database, sql`users.id in ${memberIds}`);
}

export async function findRecipient(database: Database, userId: string): Promise<Recipient | undefined> {
  const [recipient] = await queryRecipients(database, sql`users.id = ${userId}`);
  return recipient;
}
