import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies';
import type { Api } from '../../../http/api';
import { chooseLanguage } from '../../../pages/chooseLanguage';
import { renderPage } from '../../../pages/renderPage';
import { isSameSecret } from '../../../security/signatures';
import { disableEmailRule } from '../settings/queries';
import { findRecipient, type Recipient } from '../settings/recipients';
import { ALERT_TEXTS } from '../texts';
import { createUnsubscribeSignature, createUnsubscribeUrl } from './unsubscribeUrl';

type RouteDependencies = Dependencies<'database' | 'settings'>;

const ROUTE_PATH = '/unsubscribe/:userId/:signature';
const paramsSchema = z.object({ userId: z.string(), signature: z.string() });
const routeOptions = { config: { isPublic: true }, schema: { params: paramsSchema } };

async function findSignedRecipient(
  { database, settings }: RouteDependencies,
  { userId, signature }: z.infer<typeof paramsSchema>,
): Promise<Recipient | undefined> {
  const isSigned = isSameSecret(signature, createUnsubscribeSignature(settings, userId));
  return isSigned ? findRecipient(database, userId) : undefined;
}

function renderInvalidLinkPage(reply: FastifyReply): FastifyReply {
  const language = chooseLanguage(reply.request.headers['accept-language']);
  const texts = ALERT_TEXTS[language];
  return renderPage(reply.code(404), {
    language,
    heading: texts.invalidLink,
    paragraphs: [texts.invalidLinkHint],
  });
}

function registerRoutes(api: Api, dependencies: RouteDependencies): void {
  // Mail scanners follow links, so GET only asks.
  api.get(ROUTE_PATH, routeOptions, async (request, reply) => {
    const recipient = await findSignedRecipient(dependencies, request.params);
    if (!recipient) {
      return renderInvalidLinkPage(reply);
    }
    const { language, userId } = recipient;
    const texts = ALERT_TEXTS[language];
    return renderPage(reply, {
      language,
      heading: texts.unsubscribeQuestion,
      paragraphs: [texts.unsubscribeConsequence],
      action: {
        label: texts.unsubscribe,
        url: createUnsubscribeUrl(dependencies.settings, userId),
        isPost: true,
      },
    });
  });

  api.post(ROUTE_PATH, routeOptions, async (request, reply) => {
    const recipient = await findSignedRecipient(dependencies, request.params);
    if (!recipient) {
      return renderInvalidLinkPage(reply);
    }
    const { language, userId } = recipient;
    await disableEmailRule(dependencies.database, userId, 'unsubscribe');
    const texts = ALERT_TEXTS[language];
    return renderPage(reply, { language, heading: texts.unsubscribed, paragraphs: [texts.resubscribeHint] });
  });
}

export function registerUnsubscribeRoutes(api: Api, dependencies: RouteDependencies): void {
  api.register(async (scope) => {
    // RFC 8058 allows a URL-encoded or a multipart body. The URL alone authorizes, so neither is parsed.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
    registerRoutes(scope, dependencies);
  });
}
