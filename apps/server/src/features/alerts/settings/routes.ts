import {
  alertChannelParamsSchema,
  alertPrefsSchema,
  alertRuleSchema,
  alertSettingsSchema,
} from '@trail-camera/contract/alerts';
import type { Dependencies } from '../../../dependencies';
import type { Api } from '../../../http/api';
import { createNotFoundError } from '../../../http/apiError';
import { saveAlertPrefs, saveAlertRule } from './queries';
import { findRecipient } from './recipients';

export function registerSettingsRoutes(api: Api, { database }: Dependencies<'database'>): void {
  api.get('/api/alert-settings', { schema: { response: { 200: alertSettingsSchema } } }, async (request) => {
    const recipient = await findRecipient(database, request.userId);
    if (!recipient) {
      throw createNotFoundError();
    }
    return recipient.alertSettings;
  });

  api.put(
    '/api/alert-settings/rules/:channel',
    { schema: { params: alertChannelParamsSchema, body: alertRuleSchema } },
    async (request, reply) => {
      await saveAlertRule(database, request.userId, request.params.channel, request.body);
      return reply.code(204).send();
    },
  );

  api.put('/api/alert-settings/prefs', { schema: { body: alertPrefsSchema } }, async (request, reply) => {
    await saveAlertPrefs(database, request.userId, request.body);
    return reply.code(204).send();
  });
}
