export const printHtml = (html: string) =>
  new Promise<void>(resolve => {
    const frame = document.createElement('iframe');
    // No script runs inside: this page reaches in to open the dialog.
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.srcdoc = html;
    // Firefox prints nothing from a frame with `display: none`.
    Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
    frame.onload = () => {
      const page = frame.contentWindow;
      page?.addEventListener('afterprint', () =>
        setTimeout(() => frame.remove()),
      );
      page?.print();
      resolve();
    };
    document.body.append(frame);
  });
