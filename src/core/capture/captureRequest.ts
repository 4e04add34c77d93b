/** What a link or an assistant asks for. It is not validated until it is applied. */
export type CaptureRequest = {
  /** `entry`, `items` or `row`. docs/automation.md lists the parameters of each. */
  action: string;
  parameters: Record<string, string>;
};

export const FIELD_PARAMETER_PREFIX = 'field.';

/** The `field.NAME` parameters of `request`, as pairs of field name and text. */
export function listFieldTexts({ parameters }: CaptureRequest): [string, string][] {
  return Object.entries(parameters)
    .filter(([name]) => name.startsWith(FIELD_PARAMETER_PREFIX))
    .map(([name, text]) => [name.slice(FIELD_PARAMETER_PREFIX.length), text]);
}

/** Everything that `request` carries apart from its destination, including unknown parameters. */
export function formatRequestContent({ parameters }: CaptureRequest): string {
  const { kind, checklist, table, title, text, value, ...namedValues } = parameters;
  const namedLines = Object.entries(namedValues)
    .filter(([, namedValue]) => namedValue !== '')
    .map(([name, namedValue]) => `${name.replace(FIELD_PARAMETER_PREFIX, '')}: ${namedValue}`);
  return [title, text, value, ...namedLines].filter((line) => line?.trim()).join('\n');
}
