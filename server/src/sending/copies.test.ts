import { Alert, Document, editDocument } from '@pilotlight/domain';
import { charge, paidLongAgo } from '../../../test/support/books';
import {
  hiddenFields,
  linkOf,
  submit,
  visit,
  wordsOf,
} from '../../../test/support/customerLink';
import { draftsOn } from '../../../test/support/drafts';
import { pdfPagesOf } from '../../../test/support/pdf';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import { standInsForThisFile } from '../../../test/support/standIns';

const server = serverForThisFile();
const standIns = standInsForThisFile();
const drafted = draftsOn(server, standIns);

describe('every copy', () => {
  test('taxes $8,180.00 at 9.975% as $815.96, on a page under 30 KB', async () => {
    const { copies } = await drafted({
      settings: { defaultTaxPct: 9.975 },
      lines: [{ category: 'appliance', unitCents: 818_000 }],
    });
    const { mail, page, pdf } = await copies();
    for (const copy of [
      mail.text,
      wordsOf(mail.html),
      wordsOf(page.text),
      pdf,
    ]) {
      expect(copy).toMatch(/9\.975%:? \$815\.96\sTotal:? \$8,995\.96/);
      expect(copy).not.toMatch(/draft/i);
    }
    expect(pdf).toContain('Whirlpool washer Model WTW5000DW Serial C81234567');
    expect(Buffer.byteLength(page.text)).toBeLessThan(30_000);
  });

  test.each(['=1+1', '<img src=x onerror=alert(1)>'])(
    'keeps %s as text',
    async name => {
      const { copies } = await drafted({
        settings: { name },
        name,
        values: { note: name, kind: 'estimate' },
        lines: [{ category: 'labor', description: name, unitCents: 100 }],
      });
      const { mail, page, pdf } = await copies();
      expect(mail.html + page.text).not.toContain('<img');
      for (const copy of [wordsOf(mail.html), wordsOf(page.text), pdf])
        expect(copy.split(name).length).toBeGreaterThan(4);
    },
  );

  test('of a long invoice has each line once, its accents, and a mark for what the font lacks', async () => {
    const name = 'Łukasz Nguyễn-Иванов 王';
    const lines = Array.from({ length: 90 }, (_, index) => ({
      category: 'labor',
      description: `Step ${index}. ${'Résistance '.repeat(index % 9)}`,
      unitCents: 1000,
    }));
    const { owner, id } = await drafted({
      name,
      lines,
      values: { note: `${'A line of notes\n'.repeat(70)}The end` },
    });
    const pages = await pdfPagesOf(owner, id);
    const whole = pages.join(' ');
    expect(whole.match(/Step \d+\./g)).toEqual(
      lines.map((_, index) => `Step ${index}.`),
    );
    expect(whole).toMatch(
      /Łukasz Nguyễn-Иванов \uFFFD.*The end.*Total \$900\.00.*cannot show/,
    );
    pages.forEach((page, index) => {
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
      expect(page.includes('ITEM QTY PRICE AMOUNT')).toBe(
        page.includes('Step'),
      );
    });
    expect((await visit(await linkOf(owner, id))).text).toContain(name);
  });

  test('has the words of a right-to-left name in their order', async () => {
    const { owner, id } = await drafted({ name: 'שרה בת לוי' });
    expect((await pdfPagesOf(owner, id))[0]).toContain('שרה בת לוי');
  });

  test('can still be had long after the invoice left the devices', async () => {
    const shop = await signUpShop(server);
    const { id } = await paidLongAgo(shop, 'Old Friend');
    expect((await pdfPagesOf(shop.owner, id))[0]).toMatch(
      /PAID IN FULL \$154\.00.*Old Friend/,
    );
  });
});

describe('the customer’s page', () => {
  test('makes one invoice when customer and office accept at once, and then shows it', async () => {
    const { owner, id } = await drafted({
      values: { kind: 'estimate', status: 'Sent' },
    });
    const url = await linkOf(owner, id);
    const answer = {
      ...hiddenFields((await visit(url)).text),
      answer: 'accept',
      name: 'Marisol',
    };
    await Promise.all([
      submit(url, answer),
      submit(url, answer),
      owner.save(editDocument.with({ id, status: 'Accepted' })),
    ]);
    expect(wordsOf((await submit(url, { answer: 'decline' })).text)).toMatch(
      /Estimate #0001 is accepted.*Pay \$154\.00/,
    );
    expect(
      (await owner.rows())
        .all(Document)
        .map(({ status }) => status)
        .sort(),
    ).toEqual(['Accepted', 'Open']);
  });

  test('asks again if the estimate has changed, and tells the office of each answer', async () => {
    const { owner, id, stored } = await drafted({
      values: { kind: 'estimate', status: 'Sent' },
    });
    const url = await linkOf(owner, id);
    const declined = await submit(url, { answer: 'decline' });
    expect((await stored()).status).toBe('Declined');
    const accept = (page, name = 'M. Peña') =>
      submit(url, { ...hiddenFields(page.text), answer: 'accept', name });
    expect((await accept(declined, ' ')).text).toContain('Enter your name');

    await owner.save(charge(id, { category: 'trip', unitCents: 2500 }));
    const askedAgain = await accept(declined);
    expect(wordsOf(askedAgain.text)).toMatch(/has changed.*\$179\.00/);
    expect((await stored()).status).toBe('Declined');
    await accept(askedAgain);
    expect(await stored()).toMatchObject({
      status: 'Accepted',
      acceptedBy: 'M. Peña',
    });
    expect(
      (await owner.rows())
        .all(Alert)
        .map(({ title }) => title)
        .sort(),
    ).toEqual([
      'Marisol Peña accepted estimate #0001',
      'Marisol Peña declined estimate #0001',
    ]);
  });

  test('says that an invoice is void, and nothing for a wrong link', async () => {
    const { owner, id, send } = await drafted({ values: { status: 'Open' } });
    const url = await linkOf(owner, id);
    await owner.save(
      editDocument.with({ id, status: 'Void', voidReason: 'Rude customer' }),
    );
    const words = wordsOf((await visit(`${url}/card`)).text);
    expect(words).toContain('This invoice is void');
    expect(words).not.toMatch(/by card|Rude/);
    expect((await send('sms')).status).toBe(409);
    for (const token of [id, '0'.repeat(32), '%00'])
      expect((await visit(`${server.url}/pay/${token}`)).status).toBe(404);
  });
});
