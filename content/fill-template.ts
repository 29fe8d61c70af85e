import { capitalize, uncapitalize } from 'remeda';

/** Replaces `{name}` with `values.name`, and `{Name}` with the same value capitalized. */
export function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (_, placeholder: string) => {
    const name = uncapitalize(placeholder);
    const value = values[name];
    if (value === undefined) throw new Error(`No value for "${name}" in template "${template}".`);
    return name === placeholder ? value : capitalize(value);
  });
}
