import type { LanguageModel } from '@gablebid/backend/src/adapters/languageModel';

import { analysisResponders } from './analysisResponders';
import { documentResponders } from './documentResponders';
import { receptionistResponders } from './receptionistResponders';

const RESPONDERS = { ...analysisResponders, ...documentResponders, ...receptionistResponders };

export function createFakeLanguageModel(): LanguageModel {
  return {
    async generateObject({ taskName, input, outputSchema }) {
      const respond = RESPONDERS[taskName];
      if (!respond) {
        throw new Error(`The fake language model has no responder for taskName ${taskName}.`);
      }
      // Each responder declares the input type of its own task.
      return outputSchema.parse(respond(input as never));
    },
  };
}
