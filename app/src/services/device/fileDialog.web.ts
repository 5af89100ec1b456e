type Options = Partial<
  Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>
>;

/** Opens the browser's file chooser. Canceling gives no files. */
export const openFileDialog = (options: Options) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', hidden: true }, options);
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    // Safari sends no events to an input that is not in the page.
    document.body.append(input);
    input.click();
  });
