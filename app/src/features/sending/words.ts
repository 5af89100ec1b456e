import type { Document } from '@pilotlight/domain';

/** `Send invoice`, `Send again`, `Send receipt` */
export function sendLabel({ kind, status, sentAt }: Document): string {
  if (status === 'Void') return 'Print or save';
  if (status === 'Paid') return 'Send receipt';
  return sentAt ? 'Send again' : `Send ${kind}`;
}
