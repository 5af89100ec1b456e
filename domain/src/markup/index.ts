/** HTML that is safe to send. Build it with `html`. */
export class Markup {
  constructor(readonly text: string) {}
}

type Content =
  Markup | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (content === false || content === null || content === undefined) return '';
  if (typeof content === 'object') return content.map(render).join('');
  return String(content).replace(
    /[&<>"']/g,
    character => `&#${character.charCodeAt(0)};`,
  );
}

/** Escapes every value that is not itself markup, so that people's text stays text. */
export function html(
  strings: TemplateStringsArray,
  ...values: Content[]
): Markup {
  return new Markup(
    strings.reduce(
      (text, next, index) => text + render(values[index - 1]) + next,
    ),
  );
}
