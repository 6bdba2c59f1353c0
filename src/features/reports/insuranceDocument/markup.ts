/** HTML that is safe to embed. Only the `markup` tag should create it. */
export interface Markup {
  html: string;
}

type Content = Markup | string | number | false | null | undefined | Content[];

function renderContent(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.html;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    html: literals.map((literal, index) => literal + renderContent(contents[index])).join(''),
  };
}
