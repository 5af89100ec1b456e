import {
  checked,
  invalid,
  leaveProcessor,
  noteConnected,
  noteDisconnected,
  productName,
  serviceNames,
  serviceSettings,
  User,
  type SavedConnections,
  type ServiceName,
  type ServiceSettings,
} from '@pilotlight/domain';
import * as z from 'zod';
import { selectRows } from '../db/tables';
import { asShop } from '../db/transaction';
import {
  forgetSettings,
  gatewaysOf,
  isPermittedScheme,
  loadSettings,
  notConnected,
  storeSettings,
  type MailGateway,
} from '../gateways';
import { route, type Caller } from '../http/route';
import type { Services } from '../services';
import { onBehalfOf } from '../store';

type Settings = ServiceSettings[ServiceName];

const namesService = z.object({ service: z.enum(serviceNames) });
const testLimit = { name: 'connection-tests', most: 60, perSeconds: 600 };

const savedSettings = ({ database, secrets }: Services, shopId: string) =>
  asShop(database, shopId, sql => loadSettings(sql, secrets, shopId));

const addressOf = (settings: Settings) =>
  'url' in settings ? settings.url : `${settings.host}:${settings.port}`;

/** A stored secret never follows a new address, or changing the address would be a way to read it. */
function secretFor(wanted: Settings, stored: Settings | undefined): string {
  const hasLogin = 'user' in wanted;
  if (hasLogin && !wanted.user) return '';
  if (wanted.secret) return wanted.secret;
  if (stored?.secret && addressOf(stored) === addressOf(wanted))
    return stored.secret;
  const noun = hasLogin ? 'password' : 'secret';
  throw invalid(
    stored?.secret
      ? `Enter the ${noun} again for the new address.`
      : `Enter the ${noun}.`,
    'secret',
  );
}

/** Runs as the shop, because nobody is alerted to their own doing. */
async function leave(
  { writer }: Services,
  shopId: string,
  service: ServiceName,
) {
  if (service === 'cardProcessor')
    await writer.change(onBehalfOf(shopId), leaveProcessor);
}

export const listConnections = route({
  method: 'get',
  path: '/connections',
  summary:
    'Read the settings of the shop’s outside services, without their secrets',
  access: 'manageShop',
  async handle({ caller: { shopId }, services }): Promise<SavedConnections> {
    const { publicUrl } = services.config;
    const saved = Object.entries(await savedSettings(services, shopId));
    return {
      settings: Object.fromEntries(
        saved.map(([service, settings]) => [
          service,
          { ...settings, secret: undefined },
        ]),
      ),
      phoneWebhookUrl: publicUrl && `${publicUrl}/hooks/phone/${shopId}`,
    };
  },
});

export const saveConnection = route({
  method: 'put',
  path: '/connections/:service',
  summary: 'Connect an outside service, or change its settings',
  access: 'manageShop',
  params: namesService,
  body: z.looseObject({}),
  async handle({ caller, params: { service }, body, services }) {
    const wanted = checked<Settings>(serviceSettings[service], body);
    if (
      'url' in wanted &&
      !isPermittedScheme(
        URL.parse(wanted.url),
        services.config.allowPrivateGateways,
      )
    )
      throw invalid('Enter a whole address that starts with https://.', 'url');
    const stored = (await savedSettings(services, caller.shopId))[service];
    const settings = { ...wanted, secret: secretFor(wanted, stored) };
    if (stored && addressOf(stored) !== addressOf(wanted))
      await leave(services, caller.shopId, service);
    await services.writer.change(
      caller,
      change => noteConnected(change, service),
      sql =>
        storeSettings(sql, services.secrets, caller.shopId, service, settings),
    );
  },
});

export const removeConnection = route({
  method: 'delete',
  path: '/connections/:service',
  summary: 'Disconnect an outside service, and forget its address and secret',
  access: 'manageShop',
  params: namesService,
  async handle({ caller, params: { service }, services }) {
    await leave(services, caller.shopId, service);
    await services.writer.change(
      caller,
      change => noteDisconnected(change, service),
      sql => forgetSettings(sql, caller.shopId, service),
    );
  },
});

async function sendTestMail(
  { database }: Services,
  caller: Caller,
  mail: MailGateway,
) {
  const [owner] = await asShop(database, caller.shopId, sql =>
    selectRows(sql, User, 'where id = $1', [caller.id]),
  );
  if (!owner?.email)
    throw invalid('Your account has no email address to send the test to.');
  await mail.send({
    to: owner.email,
    subject: `A test from ${productName}`,
    text: 'Your mail settings work. Invoices, invitations and urgent alerts will be sent this way.',
  });
}

export const testConnection = route({
  method: 'post',
  path: '/connections/:service/test',
  summary: 'Try an outside service for real, and update its status',
  access: 'manageShop',
  params: namesService,
  async handle({ caller, params: { service }, services }) {
    await services.rateLimits.spend(testLimit, caller.shopId);
    const { mail, texts, cards, accounting, files, push } = await gatewaysOf(
      services,
      caller.shopId,
      { evenIfOff: true },
    );
    const gateway = {
      mail: mail && { test: () => sendTestMail(services, caller, mail) },
      phoneLine: texts,
      cardProcessor: cards,
      accounting,
      fileStore: files,
      push,
    }[service];
    if (!gateway) throw notConnected(service);
    await gateway.test();
  },
});
