import {
  formatDate,
  isPresent,
  localDay,
  productName,
  type Actor,
  type Shop,
} from '@pilotlight/domain';

export function readMe({ name, timezone }: Shop, { role }: Actor): string {
  const today = formatDate(
    localDay(new Date().toISOString(), timezone),
    'MMMM D, YYYY',
  );
  const paragraphs = [
    `${name}, exported from ${productName} on ${today}.`,
    role === 'owner'
      ? null
      : 'It holds only what the person who made it may see. An owner’s export holds everything.',
    `customers.csv is the customer list, with one row for each address. ${productName} can import it.`,
    'The records folder has one file for each kind of record. A column such as “Job ID” holds the ID of a row in that other file. Invoices and estimates are in documents.csv, and their lines in line_items.csv. A row of wages.csv has the ID of its person in users.csv.',
    'The photos folder has one folder for each job, named by the job’s ID.',
    `Columns marked ($) are in dollars. Inside {braces}, an amount named “cents” is in cents. Times are the shop’s own (${timezone}).`,
    'The files are UTF-8. Text that a spreadsheet would run as a formula has an apostrophe before it.',
    'Passwords, add-on settings, payment links, alerts and the change history are left out.',
  ];
  return `${paragraphs.filter(isPresent).join('\r\n\r\n')}\r\n`;
}
