import { AppError } from '@gablebid/domain';
import type OpenAI from 'openai';
import { z } from 'zod';

import type { ModelImage, ModelRequest } from './languageModel';

/** llama.cpp ignores some other keywords, such as `maximum`, and fails on others, such as `pattern`. */
const PORTABLE_SCHEMA_KEYWORDS = new Set([
  'type',
  'properties',
  'required',
  'additionalProperties',
  'items',
  'enum',
  'const',
  'anyOf',
  'description',
]);

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish() }),
    }),
  ),
});

function buildPortableSchema(outputSchema: z.ZodType): Record<string, unknown> {
  return z.toJSONSchema(outputSchema, {
    override({ jsonSchema }) {
      for (const keyword of Object.keys(jsonSchema)) {
        if (!PORTABLE_SCHEMA_KEYWORDS.has(keyword)) delete jsonSchema[keyword];
      }
    },
  });
}

function buildImageParts({ label, jpeg }: ModelImage): OpenAI.ChatCompletionContentPart[] {
  return [
    { type: 'text', text: label },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` } },
  ];
}

export function buildCompletionParams(
  model: string,
  { taskName, instructions, input, images = [], outputSchema }: ModelRequest<unknown>,
): OpenAI.ChatCompletionCreateParamsNonStreaming {
  const schema = buildPortableSchema(outputSchema);
  return {
    model,
    messages: [
      // Some servers constrain the output by the schema without showing it to the model.
      {
        role: 'system',
        content: `${instructions}\n\nAnswer in JSON of this schema:\n${JSON.stringify(schema)}`,
      },
      {
        role: 'user',
        content: [
          { type: 'text', text: JSON.stringify(input) },
          ...images.flatMap(buildImageParts),
        ],
      },
    ],
    response_format: { type: 'json_schema', json_schema: { name: taskName, schema, strict: true } },
  };
}

/** Validates a response of status 200, which can still be an error page or a truncated answer. */
export function parseCompletion<Output>(
  body: unknown,
  { taskName, outputSchema }: ModelRequest<Output>,
): Output {
  const choice = completionSchema.safeParse(body).data?.choices[0];
  if (!choice) {
    throw new AppError('model_unavailable', `The response to ${taskName} has no choices.`);
  }
  if (choice.finish_reason !== 'stop') {
    throw new AppError(
      'model_output_invalid',
      `finish_reason of ${taskName} is ${choice.finish_reason}.`,
    );
  }
  try {
    return outputSchema.parse(JSON.parse(choice.message.content ?? ''));
  } catch (cause) {
    throw new AppError(
      'model_output_invalid',
      `The output of ${taskName} does not match its schema.`,
      { cause },
    );
  }
}
