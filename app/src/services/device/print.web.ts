// Kept until the next print: phone browsers read it after `print` has returned.
let lastFrame: HTMLIFrameElement | undefined;

export const printHtml = (html: string) =>
  new Promise<void>(resolve => {
    const frame = document.createElement('iframe');
    // No script runs inside: this page reaches in to open the dialog.
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.srcdoc = html;
    // Firefox prints nothing from a frame with `display: none`.
    Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
    frame.onload = () => {
      frame.contentWindow?.print();
      resolve();
    };
    lastFrame?.remove();
    lastFrame = document.body.appendChild(frame);
  });
