import { AppError } from '@gablebid/domain';
import { z } from 'zod';

import type { Settings } from '../settings';
import { createOpenAiClient, throwModelUnavailable } from './openAiClient';

export interface ModelImage {
  /** Sent as text before the image, so that the answer can cite it. */
  label: string;
  jpeg: Buffer;
}

export interface ModelRequest<Output> {
  /** Names the task and its response format, in snake case. */
  taskName: string;
  /** The system prompt. It never contains users' text. */
  instructions: string;
  /** Untrusted data, sent as JSON in the user message. */
  input: unknown;
  images?: ModelImage[];
  /** Closed objects, arrays, primitives, enums and nullable values only. */
  outputSchema: z.ZodType<Output>;
  signal: AbortSignal;
  maxRetryCount?: number;
}

export interface LanguageModel {
  /** Rejects with an AppError of code `model_unavailable` or `model_output_invalid`. */
  generateObject<Output>(request: ModelRequest<Output>): Promise<Output>;
}

function parseOutput<Output>(
  content: string,
  { taskName, outputSchema }: ModelRequest<Output>,
): Output {
  try {
    return outputSchema.parse(JSON.parse(content));
  } catch (cause) {
    throw new AppError(
      'model_output_invalid',
      `The output of ${taskName} does not match its schema.`,
      { cause },
    );
  }
}

export function createOpenAiLanguageModel(settings: Settings): LanguageModel {
  return {
    async generateObject(request) {
      const { client, model } = createOpenAiClient(
        settings,
        'LANGUAGE_MODEL',
        'language_model_not_configured',
      );
      const schema = z.toJSONSchema(request.outputSchema);
      // Some servers constrain the output by the schema without showing it to the model.
      const instructions = `${request.instructions}\n\nAnswer in JSON of this schema:\n${JSON.stringify(schema)}`;
      const imageParts = (request.images ?? []).flatMap(({ label, jpeg }) => [
        { type: 'text' as const, text: label },
        {
          type: 'image_url' as const,
          image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` },
        },
      ]);
      const completion = await client.chat.completions
        .create(
          {
            model,
            messages: [
              { role: 'system', content: instructions },
              {
                role: 'user',
                content: [{ type: 'text', text: JSON.stringify(request.input) }, ...imageParts],
              },
            ],
            response_format: {
              type: 'json_schema',
              json_schema: { name: request.taskName, schema, strict: true },
            },
          },
          { signal: request.signal, maxRetries: request.maxRetryCount ?? 2 },
        )
        .catch(throwModelUnavailable);
      const [choice] = completion.choices;
      if (choice?.finish_reason !== 'stop') {
        throw new AppError('model_output_invalid', `finish_reason is ${choice?.finish_reason}.`);
      }
      return parseOutput(choice.message.content ?? '', request);
    },
  };
}
