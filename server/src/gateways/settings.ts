import type { ServiceName, ServiceSettings } from '@pilotlight/domain';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Secrets } from '../db/secrets';
import type { Sql } from '../db/transaction';

const keyOf = (secrets: Secrets, shopId: string, service: ServiceName) =>
  secrets.keyFor(`connection ${shopId} ${service}`);

export async function storeSettings(
  sql: Sql,
  secrets: Secrets,
  shopId: string,
  service: ServiceName,
  { secret, ...settings }: ServiceSettings[ServiceName],
) {
  const sealed = await new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(secrets, shopId, service));
  await sql.query(
    `insert into connection_settings (shop_id, service, settings, sealed_secret) values ($1, $2, $3, $4)
     on conflict (shop_id, service) do update set settings = $3, sealed_secret = $4`,
    [shopId, service, settings, sealed],
  );
}

export async function forgetSettings(
  sql: Sql,
  shopId: string,
  service: ServiceName,
) {
  await sql.query(
    'delete from connection_settings where shop_id = $1 and service = $2',
    [shopId, service],
  );
}

/** For queueing work inside a write. Whether a service is switched on is not asked. */
export async function connectedServices(sql: Sql, shopId: string) {
  const { rows } = await sql.query<{ service: ServiceName }>(
    'select service from connections where shop_id = $1',
    [shopId],
  );
  return rows.map(({ service }) => service);
}

/** With their secrets in the clear, so never to be sent. */
export async function loadSettings(
  sql: Sql,
  secrets: Secrets,
  shopId: string,
): Promise<Partial<ServiceSettings>> {
  const { rows } = await sql.query<{
    service: ServiceName;
    settings: object;
    sealed: string;
  }>(
    'select service, settings, sealed_secret as sealed from connection_settings where shop_id = $1',
    [shopId],
  );
  const entries = rows.map(async ({ service, settings, sealed }) => {
    const { plaintext } = await compactDecrypt(
      sealed,
      keyOf(secrets, shopId, service),
    );
    return [
      service,
      { ...settings, secret: new TextDecoder().decode(plaintext) },
    ];
  });
  return Object.fromEntries(await Promise.all(entries));
}
