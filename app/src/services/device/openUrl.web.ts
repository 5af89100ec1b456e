/** A browser never says whether anything opened. */
export async function openUrl(url: string): Promise<boolean> {
  const link = document.createElement('a');
  link.href = url;
  // A call, text or email would leave an empty tab behind.
  if (link.protocol.startsWith('http')) link.target = '_blank';
  link.rel = 'noreferrer';
  link.click();
  return true;
}
