/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

/** Strings are escaped; `false`, null and undefined render nothing. */
export type HtmlContent = Html | string | number | false | null | undefined | readonly HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object')
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated value, so that users' text stays text. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { markup: literals.map((literal, index) => literal + renderContent(values[index])).join('') };
}
