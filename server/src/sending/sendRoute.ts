import {
  Change,
  conflict,
  coverNote,
  derivedId,
  Document,
  documentEmail,
  field,
  isConnected,
  issue,
  keepPayerEmail,
  markSent,
  noteLink,
  recipientOf,
  Refusal,
  rulebook,
  sendRequest,
  type Rows,
} from '@pilotlight/domain';
import { gatewaysOf, notConnected } from '../gateways';
import { route, type Caller } from '../http/route';
import { sendText } from '../texts';
import { pdfFile } from './pdf';
import { contentFor, linkFor, readDocument } from './reading';

const sendsPerPerson = { name: 'send-document', most: 300, perSeconds: 3600 };

const noPublicUrl = () =>
  new Refusal(
    409,
    'no_public_url',
    'A link cannot be texted until the server has a public address (PUBLIC_URL). An email still carries the PDF.',
  );

/** The document as it will be once sent. Nothing is stored, so a draft that fails to go stays a draft. */
const asIssued = (rows: Rows, actor: Caller, { id }: Document) =>
  issue(
    new Change(rulebook, rows, {
      id,
      actor,
      at: new Date().toISOString(),
      onServer: false,
    }),
    id,
  );

export const sendDocument = route({
  method: 'post',
  path: '/documents/:id/send',
  summary: 'Text or email an estimate, invoice or receipt to whoever pays it',
  access: 'signedIn',
  params: field.onlyId,
  body: sendRequest,
  async handle({ caller, params: { id }, body, services }) {
    const { shopId } = caller;
    const { paymentLinkUrl } = await linkFor(services, caller, id);
    await services.rateLimits.spend(sendsPerPerson, caller.id);
    const { document, content, note, to } = await readDocument(
      services,
      caller,
      id,
      (rows, stored) => {
        if (stored.status === 'Void')
          throw conflict(`A void ${stored.kind} cannot be sent.`);
        if (body.channel === 'email' && !isConnected(rows, 'mail'))
          throw notConnected('mail');
        const needsLink =
          body.channel === 'sms' && !body.receipt && stored.status !== 'Paid';
        if (needsLink && !paymentLinkUrl)
          throw isConnected(rows, 'phoneLine')
            ? noPublicUrl()
            : notConnected('phoneLine');
        const issued = asIssued(rows, caller, stored);
        return {
          document: issued,
          content: contentFor(caller, rows, issued),
          note: coverNote(rows, issued, {
            url: paymentLinkUrl,
            receipt: body.receipt,
          }),
          to: recipientOf(rows, issued, body),
        };
      },
    );

    if (body.channel === 'sms') {
      await sendText(services, shopId, {
        id: body.id && derivedId(body.id, to, note.text),
        to,
        body: note.text,
        recordAs: note.trace,
        customerId: body.to ? null : document.customerId,
        authorId: caller.id,
      });
    } else {
      const { mail } = await gatewaysOf(services, shopId);
      if (!mail) throw notConnected('mail');
      await mail.send({
        to,
        ...documentEmail(content, note),
        attachments: [await pdfFile(document, content)],
      });
    }

    await services.writer.change(caller, change => {
      noteLink(change, id, paymentLinkUrl);
      markSent(change, id);
      if (body.channel === 'email') keepPayerEmail(change, id, to);
    });
    return { paymentLinkUrl };
  },
});
