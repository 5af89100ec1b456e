export type { AccountingGateway, BookKind } from './accounting';
export type { CardAttempt, CardGateway, CardOutcome } from './cards';
export { defineDelivery, queueRetries } from './deliveries';
export {
  GatewayError,
  isWorthRetrying,
  notConnected,
  problemOf,
} from './errors';
export type { FileStore, StoredFile } from './fileStore';
export { gatewaysOf, type Gateways } from './gatewaysOf';
export { isPermittedScheme } from './http';
export type { Mail, MailGateway } from './mail';
export {
  connectedServices,
  forgetSettings,
  loadSettings,
  storeSettings,
} from './settings';
export { parseJson } from './signedJson';
export type { TextGateway } from './texts';
