// The server half of `npm run dev`, started again whenever its source changes.
import { readConfig } from '../server/src/config';
import { startServer } from '../server/src/server';
import { demoLogins, discardHalfBuiltDemo, ensureDemoShop } from './demoShop';
import { startStandIns } from './standIns';

discardHalfBuiltDemo();
const standIns = await startStandIns({
  port: Number(process.env.STAND_INS_PORT),
});
const server = await startServer(readConfig(process.env));
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () =>
    Promise.all([server.close(), standIns.close()]).then(() => process.exit()),
  );
}
await ensureDemoShop(server.url, standIns);

console.log(`
  Pilotlight   ${server.url}
  Stand-ins    ${standIns.url}

  Owner        dana@${demoLogins.domain}
  Office       olive@${demoLogins.domain}
  Technician   ana@${demoLogins.domain}
  Password     ${demoLogins.password}
`);
