export type { AccountingGateway, BookKind } from './accounting';
export type { CardAttempt, CardGateway } from './cards';
export { defineDelivery, queueIfConnected, queueRetries } from './deliveries';
export {
  GatewayError,
  isWorthRetrying,
  notConnected,
  problemOf,
} from './errors';
export { gatewaysOf } from './gatewaysOf';
export { isPermittedScheme } from './http';
export type { MailGateway } from './mail';
export {
  connectedServices,
  forgetSettings,
  loadSettings,
  storeSettings,
} from './settings';
export { parseJson } from './signedJson';
