import * as v from 'valibot';

const LinkMessageSchema = v.object({
  source: v.literal('link'),
  receivedAt: v.number(),
  url: v.string(),
});

const AssistantMessageSchema = v.object({
  source: v.literal('assistant'),
  receivedAt: v.number(),
  action: v.string(),
  parameters: v.record(v.string(), v.string()),
});

const ShareMessageSchema = v.object({
  source: v.literal('share'),
  receivedAt: v.number(),
  title: v.string(),
  /** The shared texts and links. Senders often repeat one inside another. */
  texts: v.array(v.string()),
  files: v.array(v.object({ name: v.string(), mimeType: v.string() })),
});

const InboxJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('source', [LinkMessageSchema, AssistantMessageSchema, ShareMessageSchema]),
);

export type ShareMessage = v.InferOutput<typeof ShareMessageSchema>;

/** CaptureIntents.swift and CaptureActivity.kt in native/modules write this format too. */
export type InboxMessage = v.InferOutput<typeof InboxJsonSchema>;

export function parseInboxMessage(json: string): InboxMessage | null {
  const result = v.safeParse(InboxJsonSchema, json);
  return result.success ? result.output : null;
}
